import { useTheme } from '@Contexts/ThemeContext';
import { useWindow } from '@Hooks/useWindow';
import { type Capacity, loadOf } from '@Planning/capacity';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const HEIGHT = 12;
const ROUND = { height: HEIGHT, rx: HEIGHT / 2 };

/** Over capacity it is amber, with a notch where the available time ends. */
export function CapacityBar({ capacity }: { capacity: Capacity | null }) {
  const { colors } = useTheme();
  const { width } = useWindow();
  const gradient = useId();
  const load = capacity ? loadOf(capacity) : 0;
  const over = capacity !== null && capacity.remaining < 0;
  return (
    // Android keeps what a percentage came to, so a new width needs a new drawing.
    <Svg key={width} width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradient}>
          <Stop offset={0} stopColor={colors.action} />
          <Stop offset={1} stopColor={colors.actionLight} />
        </LinearGradient>
      </Defs>
      <Rect {...ROUND} width="100%" fill={colors.track} />
      {load > 0 && (
        <Rect
          {...ROUND}
          testID="capacity-fill"
          width={`${Math.max(load * 100, 3.5)}%`}
          fill={over ? colors.warning : `url(#${gradient})`}
        />
      )}
      {over && capacity.available > 0 && (
        <Rect
          x={`${(capacity.available / capacity.planned) * 100}%`}
          width={3}
          height={HEIGHT}
          fill={colors.warningWash}
        />
      )}
    </Svg>
  );
}
