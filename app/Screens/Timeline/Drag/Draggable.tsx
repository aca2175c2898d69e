import type { Task } from '@Types/model';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import { layout } from '../styles';
import type { Drag } from './drag';
import { abandonDrag, useDragStore } from './dragStore';
import { useDragGesture } from './useDragGesture';

interface DraggableProps {
  drag: Drag;
  task: Task;
  from: 'tray' | 'pane';
  children: ReactNode;
}

const isCarried = (
  id: string,
  from: DraggableProps['from'],
  { carried } = useDragStore.getState(),
) => carried?.grip.id === id && carried.grip.from === from;

/** Lets a task's card be dragged onto the grid. */
export function Draggable({ drag, task: { id, estimateMin }, from, children }: DraggableProps) {
  const view = useAnimatedRef<View>();
  const source = useMemo(
    () => ({ from, id, minutes: estimateMin, view }),
    [from, id, estimateMin, view],
  );
  const gesture = useDragGesture(drag, source);
  const away = useDragStore((state) => isCarried(id, from, state));

  // A card that goes in mid-drag takes its gesture along, and nothing else would end the drag.
  useEffect(
    () => () => {
      if (isCarried(id, from)) abandonDrag();
    },
    [id, from],
  );

  return (
    <GestureDetector gesture={gesture} touchAction={from === 'tray' ? 'pan-x' : 'pan-y'}>
      <View ref={view} collapsable={false} style={away && layout.away}>
        {children}
      </View>
    </GestureDetector>
  );
}
