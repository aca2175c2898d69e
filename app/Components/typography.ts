import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { OWN_TEXT_SCALE } from '@Services/textScale';
import { Platform, StyleSheet } from 'react-native';

export const FONT_FILES = {
  SpaceGrotesk_400Regular,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
};

// Japanese, Korean and Chinese fall through to the system font, which a browser must be told.
const face = (name: keyof typeof FONT_FILES) => ({
  fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name,
});

export const TYPE_WEIGHTS = StyleSheet.create({
  regular: face('SpaceGrotesk_400Regular'),
  medium: face('SpaceGrotesk_500Medium'),
  semibold: face('SpaceGrotesk_600SemiBold'),
});

const step = (fontSize: number, lineHeight: number) => ({
  fontSize: fontSize * OWN_TEXT_SCALE,
  lineHeight: lineHeight * OWN_TEXT_SCALE,
});

export const TYPE_SIZES = StyleSheet.create({
  12: step(12, 16),
  14: step(14, 18),
  16: step(16, 21),
  18: step(18, 24),
  20: step(20, 26),
  24: step(24, 31),
  34: step(34, 38),
});
