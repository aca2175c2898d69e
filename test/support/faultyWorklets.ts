// Read by the worklet check, and never run.
import { addDays } from '@Planning/days';
import { snapStart } from '@Planning/snapping';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const double = (value: number) => value * 2;
const halve = (value: number) => value / 2;
const plainHandler = () => undefined;

export function sound(onDone: () => void) {
  'worklet';
  scheduleOnRN(onDone);
  return [607].map((minute) => snapStart(Math.abs(minute), 30));
}

export function unsound() {
  'worklet';
  return [addDays('2027-01-07', 1), [1].map(double), later()];
}

function later() {
  'worklet';
  return 1;
}

export function useUnsound(onDone: () => void) {
  Gesture.Pan()
    .onStart(plainHandler)
    .onEnd(() => Keyboard.dismiss());
  withTiming(1, {}, () => onDone());
  return useAnimatedStyle(() => ({ opacity: halve(1) }));
}
