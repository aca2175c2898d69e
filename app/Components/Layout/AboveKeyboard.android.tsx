import { watchKeyboard } from '@Hooks/useKeyboardShown';
import { useState, useSyncExternalStore } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

const readKeyboardTop = () => Keyboard.metrics()?.screenY ?? Infinity;

/**
 * KeyboardAvoidingView waits for the keyboard to open. Android sends no such event when an editor
 * takes over a keyboard that is already up, as from a search.
 */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const keyboardTop = useSyncExternalStore(watchKeyboard, readKeyboardTop);
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom: Math.max(0, height - keyboardTop) }]}
    >
      {children}
    </View>
  );
}
