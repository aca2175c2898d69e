import { GRID_MARGIN } from '@Screens/Timeline/Grid/geometry';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { minuteOf } from './clockTime';
import { pressOn, settle } from './launch';
import { PLACES, TRAY_ITEM } from './timelineLayout';

const TOUCHES_DOWN = 1;
const LANDED_MS = 1000;

export const styleOf = (testID: string) =>
  StyleSheet.flatten(screen.getByTestId(testID).props.style);

/** How far down the grid a time is. */
export const heightOf = (time: string) => (minuteOf(time) * styleOf('timeline-grid').height) / 1440;

// The library's own helper sends no touches, and cannot stop halfway through a drag.
function touchDown(name, x, y, absoluteX = x, absoluteY = y) {
  const { handlerTag } = getByGestureTestId(name);
  const send = (event) =>
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, ...event }));
  send({
    eventType: TOUCHES_DOWN,
    pointerType: PointerType.TOUCH,
    numberOfTouches: 1,
    changedTouches: [{ x, y, absoluteX, absoluteY }],
  });
  return send;
}

export async function tapGrid(time: string, x = 150) {
  // A gesture cannot be told to fail in Jest, and says so.
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  touchDown('drag-grid', x, heightOf(time));
  warn.mockRestore();
  await pressOn(screen.getByTestId('timeline-grid'));
}

/** Scrolls the grid so that `top` is its first time in view, and gives a finger to drag with. */
export function fingerFrom(top: string) {
  const y = heightOf(top) + GRID_MARGIN;
  fireEvent.scroll(screen.getByTestId('timeline-scroll'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
  const gridTop = PLACES['timeline-viewport'].pageY - heightOf(top);

  async function lift(name, x, y, origin, belowEdge) {
    const down = { absoluteX: origin.pageX + x, absoluteY: origin.pageY + y };
    const send = touchDown(name, x, y, down.absoluteX, down.absoluteY);
    const step = async (event, ms?) => {
      send(event);
      await settle();
      await settle(ms);
    };
    const moveTo = (absoluteY) => step({ state: State.ACTIVE, absoluteX: 200, absoluteY });
    await step({ ...down, oldState: State.BEGAN, state: State.ACTIVE });
    return {
      /** Brings the edge that snaps to `time`. */
      edgeTo: (time: string) => moveTo(gridTop + heightOf(time) + belowEdge),
      over: (place: keyof typeof PLACES) => moveTo(PLACES[place].pageY + 20),
      drop: (ms = LANDED_MS) => step({ oldState: State.ACTIVE, state: State.END }, ms),
      cancel: () => step({ oldState: State.ACTIVE, state: State.CANCELLED }, LANDED_MS),
    };
  }

  const grid = { pageX: 0, pageY: gridTop };
  return {
    liftFromTray: (id: string) => lift(`drag-tray-${id}`, 30, 20, TRAY_ITEM, 20),
    liftBlock(id: string) {
      const { left, top } = styleOf(`block-${id}`);
      return lift('drag-grid', left + 20, top + 10, grid, 10);
    },
    liftHandle(id: string) {
      const { left, top, width, height } = styleOf(`block-${id}`);
      return lift('drag-grid', left + width - 10, top + height - 4, grid, -5);
    },
  };
}
