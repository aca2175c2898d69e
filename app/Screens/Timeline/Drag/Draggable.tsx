import type { Task } from '@Types/model';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import type { Drag } from './drag';
import { useDragGesture } from './useDragGesture';

interface DraggableProps {
  drag: Drag;
  task: Task;
  from: 'tray' | 'pane';
  children: ReactNode;
}

/** Lets a task's card be dragged onto the grid. */
export function Draggable({ drag, task: { id, estimateMin }, from, children }: DraggableProps) {
  const view = useAnimatedRef<View>();
  const source = useMemo(
    () => ({ from, id, minutes: estimateMin, view }),
    [from, id, estimateMin, view],
  );
  const gesture = useDragGesture(drag, source);
  return (
    <GestureDetector gesture={gesture} touchAction={from === 'tray' ? 'pan-x' : 'pan-y'}>
      <View ref={view} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
