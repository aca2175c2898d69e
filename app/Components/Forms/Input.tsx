import { useTheme } from '@Contexts/ThemeContext';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPE_SIZES, TYPE_WEIGHTS } from '../typography';

/** It takes no `value`: a controlled input breaks Japanese, Korean and Vietnamese typing. */
export interface InputProps extends Omit<TextInputProps, 'value'> {
  label: string;
  size?: keyof typeof TYPE_SIZES;
  ref?: Ref<TextInput>;
}

export function Input({ label, size = 16, defaultValue, style, ...rest }: InputProps) {
  const { colors, scheme } = useTheme();
  // React Native writes a changed default back into the field, as it would a value.
  const [firstText] = useState(defaultValue);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={scheme}
      {...rest}
      defaultValue={firstText}
      style={[
        TYPE_SIZES[size],
        TYPE_WEIGHTS.medium,
        { color: colors.text, backgroundColor: colors.card },
        style,
      ]}
    />
  );
}
