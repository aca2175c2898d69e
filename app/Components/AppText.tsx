import type { Palette } from '@Constants/Palette';
import { remembered } from '@Constants/remembered';
import { useTheme } from '@Contexts/ThemeContext';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPE_SIZES, TYPE_WEIGHTS } from './typography';

export interface AppTextProps extends TextProps {
  size?: keyof typeof TYPE_SIZES;
  weight?: keyof typeof TYPE_WEIGHTS;
  tone?: keyof Palette;
  /** An item's own colour, in place of `tone`. */
  color?: string;
  /** Of a heading: 1 for the title of a screen. */
  level?: 1 | 2;
}

// In a row, a browser would not let text be narrower than its longest word.
const inkOf = remembered(
  (color: string) => StyleSheet.create({ text: { minWidth: 0, color } }).text,
);

export function AppText({
  size = 16,
  weight = 'medium',
  tone = 'text',
  color,
  level = 2,
  style,
  ...rest
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      aria-level={rest.role === 'heading' ? level : undefined}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[TYPE_SIZES[size], TYPE_WEIGHTS[weight], inkOf(color ?? colors[tone]), style]}
    />
  );
}
