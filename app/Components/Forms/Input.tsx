import { useTheme } from '@Contexts/ThemeContext';
import { useWindow } from '@Hooks/useWindow';
import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPE_SIZES, TYPE_WEIGHTS } from '../typography';

/** It takes no `value`: a controlled input breaks Japanese, Korean and Vietnamese typing. */
export interface InputProps extends Omit<TextInputProps, 'value'> {
  label: string;
  size?: keyof typeof TYPE_SIZES;
  ref?: Ref<TextInput>;
}

export function Input({ label, size = 16, defaultValue, style, ...rest }: InputProps) {
  const { colors, scheme } = useTheme();
  const { textScale } = useWindow();
  // A phone writes the default back into the field when it, or the look of the text, changes.
  // So it stands still during typing, and catches up with each new look.
  const look = [scheme, textScale, StyleSheet.flatten(style)?.color].join();
  const [written, setWritten] = useState({ look, text: defaultValue });
  if (written.look !== look) setWritten({ look, text: defaultValue });
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={scheme}
      {...rest}
      defaultValue={written.text}
      style={[
        TYPE_SIZES[size],
        TYPE_WEIGHTS.medium,
        { color: colors.text, backgroundColor: colors.card },
        style,
      ]}
    />
  );
}
