import { TARGET } from '@Constants/Layout';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { CHOICE_KEYS } from './choiceKeys';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, fits a thumb, and shows a press. */
export function Touchable({ label, role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...(role !== 'button' && CHOICE_KEYS)}
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        rest.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
