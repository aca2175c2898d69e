import { useTheme } from '@Contexts/ThemeContext';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

/** The 140 by 124 canvas of an empty state. Its shapes are grey lines. */
export function Drawing({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={140} height={124}>
        <G
          fill="none"
          stroke={colors.drawing}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** The one indigo detail of a drawing. */
export function Accent({ children }: { children: ReactNode }) {
  const { solid, wash } = useTheme().tint();
  return (
    <G fill={wash} stroke={solid}>
      {children}
    </G>
  );
}
