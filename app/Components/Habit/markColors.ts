import type { Theme } from '@Constants/Theme';
import type { DayMark } from '@Planning/habits';

const NONE = 'transparent';

/** How a day's disc is drawn: filled when it counts, hollow when it is only kept. */
export function markColors({ colors, tint }: Theme, habitColor: string) {
  const own = tint(habitColor).text;
  return {
    counted: { fill: own, ring: NONE, ink: colors.page },
    extra: { fill: NONE, ring: own, ink: own },
    open: { fill: colors.track, ring: NONE, ink: colors.text },
    rest: { fill: NONE, ring: NONE, ink: colors.secondary },
  } satisfies Record<DayMark, object>;
}
