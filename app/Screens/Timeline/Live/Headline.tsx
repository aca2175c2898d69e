import { AppText } from '@Components/AppText';
import { TYPE_SIZES } from '@Components/typography';
import { useWindow } from '@Hooks/useWindow';
import { isOpen, totalMinutes } from '@Planning/plan';
import { Trans, useTranslation } from 'react-i18next';

import type { DayPlanProps } from './types';
import { useDayPhase } from './useDayPhase';

/** Beyond this text scale, the figures stand out less so that the line stays short. */
const LARGE_TEXT = 1.4;

/** The card's large line: the time left today, the work planned for a day ahead, or "Day over". */
export function Headline({ day, plan, color }: DayPlanProps & { color: string }) {
  const { t } = useTranslation();
  const { left, ahead, over } = useDayPhase(day);
  const size = useWindow().textScale > LARGE_TEXT ? 18 : 24;
  const open = plan.filter(isOpen);
  if (over || (ahead && open.length === 0)) {
    return (
      <AppText size={size} color={color}>
        {t(over ? 'live.dayOver' : 'live.readyToPlan')}
      </AppText>
    );
  }

  // On a phone, a lower line height on any part would clip the large figures.
  const line = { lineHeight: TYPE_SIZES[size].lineHeight };
  const marks = {
    big: <AppText size={size} color={color} />,
    quiet: <AppText size={14} tone="secondary" style={line} />,
  };
  if (ahead) {
    const values = { count: open.length, minutes: totalMinutes(open) };
    return (
      <AppText size={14} style={line}>
        <Trans i18nKey="live.planned" count={open.length} values={values} components={marks} />
      </AppText>
    );
  }

  const values = { hours: Math.floor(left / 60), minutes: left % 60 };
  return (
    <AppText size={14} role="timer" aria-label={t('live.timeLeftSpoken', values)} style={line}>
      <Trans i18nKey="live.timeLeft" values={values} components={marks} />
    </AppText>
  );
}
