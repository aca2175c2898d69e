import { TARGET } from '@Constants/Layout';
import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

// In a browser, the space bar presses nothing but buttons by itself.
const PRESS_ON_SPACE = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** The base of every control: it has a role and a label, fits a thumb, and shows a press. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...(role !== 'button' && PRESS_ON_SPACE)}
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
