import type { Palette } from '@Constants/Palette';
import { useTheme } from '@Contexts/ThemeContext';
import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  color?: string;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text', color }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
