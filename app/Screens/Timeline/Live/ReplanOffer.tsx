import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useEventsOn } from '@Hooks/useDay';
import { replanDay } from '@Stores/arrangeActions';
import { useTranslation } from 'react-i18next';

import { SplitRow } from './SplitRow';
import type { ArrangeProps } from './types';
import { useDayPhase } from './useDayPhase';
import { useSinglePress } from './useSinglePress';

/** `count` is the number of open blocks whose time has passed. */
export function ReplanOffer({ day, count, onArranged }: ArrangeProps & { count: number }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const events = useEventsOn(day);
  const { over } = useDayPhase(day);
  const replan = useSinglePress(() => replanDay(day, onArranged));
  const button = (
    <Button
      kind={over ? 'secondary' : 'primary'}
      shape="small"
      title={t('arrange.replan')}
      testID="replan"
      disabled={!events}
      onPress={replan}
    />
  );
  return (
    <SplitRow controls={button} leastWidth={96} style={styles.offer}>
      <Icon name="time-outline" size={18} tone="warningText" />
      <AppText size={14} style={styles.words}>
        {t('live.overdue', { count })}
      </AppText>
    </SplitRow>
  );
}

const useSheet = themedStyles((colors) => ({
  offer: {
    paddingLeft: 8,
    paddingRight: 5,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.warningWash,
  },
  words: { flex: 1 },
}));
