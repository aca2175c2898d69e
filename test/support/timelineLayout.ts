/** Jest lays nothing out, so this is where the Timeline's parts are in a phone's window. */
export const PLACES = {
  'timeline-stage': { pageX: 0, pageY: 47, width: 390, height: 700 },
  'timeline-viewport': { pageX: 0, pageY: 200, width: 390, height: 430 },
  'timeline-tray': { pageX: 10, pageY: 630, width: 370, height: 105 },
};

export const TRAY_ITEM = { pageX: 20, pageY: 680, width: 140, height: 44 };

/** Reanimated, whose own `measure` finds nothing in Jest. */
export const measuringReanimated = () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: (view) => PLACES[view.current.props.testID] ?? TRAY_ITEM,
});
