import { TARGET } from '@Constants/Layout';
import type { Point } from '@Planning/reorder';
import { useMemo } from 'react';
import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const HOLD_MS = 280;
/** Less than this is a shaky press, and not a drag. */
export const NUDGE = 4;
const HANDLE_STRIP = { right: 0, width: TARGET + 10 };

interface LiftOptions {
  name: string;
  handles: boolean;
  sideways: boolean;
  onLift(at: Point): void;
  /** Given how far the item was pulled, or null when the drag was cancelled. */
  onRelease(pulled: Point | null): void;
}

/** A whole list's gesture: a held finger lifts an item, and so does a pull on a handle or by mouse. */
export function useLift({ name, handles, sideways, onLift, onRelease }: LiftOptions) {
  const down = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  /** How far the pointer has come, and its height in the window. */
  const pull = useSharedValue({ x: 0, y: 0, windowY: 0 });

  const gesture = useMemo(() => {
    const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) => {
      'worklet';
      const from = down.get();
      pull.set({
        x: absoluteX - from.absoluteX,
        y: absoluteY - from.absoluteY,
        windowY: absoluteY,
      });
    };
    const lifting = (pan: PanGesture) =>
      pan
        .maxPointers(1)
        .onBegin(({ x, y, absoluteX, absoluteY }) => {
          'worklet';
          down.set({ x, y, absoluteX, absoluteY });
        })
        .onStart((event) => {
          'worklet';
          follow(event);
          scheduleOnRN(onLift, down.get());
        })
        .onUpdate(follow)
        .onEnd((_, dropped) => {
          'worklet';
          scheduleOnRN(onRelease, dropped ? pull.get() : null);
        });
    // A column leaves sideways swipes to the screen around it.
    const pulled = () =>
      sideways
        ? Gesture.Pan().minDistance(NUDGE)
        : Gesture.Pan().activeOffsetY([-NUDGE, NUDGE]).failOffsetX([-15, 15]);

    const held = Gesture.Pan().withTestId(name).activateAfterLongPress(HOLD_MS);
    const byMouse = pulled().onTouchesDown(({ pointerType }, manager) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE) manager.fail();
    });
    const byHandle = handles ? [pulled().hitSlop(HANDLE_STRIP)] : [];
    return Gesture.Race(...[held, byMouse, ...byHandle].map(lifting));
  }, [name, handles, sideways, onLift, onRelease, down, pull]);

  return { gesture, pull };
}
