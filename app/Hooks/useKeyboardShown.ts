import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

export function watchKeyboard(onChange: () => void) {
  const watches = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

export const useKeyboardShown = (): boolean =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
