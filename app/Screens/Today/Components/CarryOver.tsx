import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useToday } from '@Hooks/useDay';
import { totalMinutes } from '@Planning/plan';
import { openOverlay } from '@Stores/overlayStore';
import { planTasks } from '@Stores/taskActions';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMissedTasks } from '../hooks/useMissedTasks';
import { MissedSheet } from './MissedSheet';

/** Today it offers every missed task, and on a past day that day's own. */
export function CarryOver({ day }: { day: Day }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const only = day === useToday() ? undefined : day;
  const missed = useMissedTasks(only);
  if (missed.length === 0) return null;

  const ids = missed.map(({ id }) => id);
  return (
    <View testID="carry-over" style={styles.banner}>
      <View accessible style={styles.facts}>
        <Icon name="arrow-redo-outline" tone="warningText" />
        <View style={styles.words}>
          <AppText size={14}>{t('carryOver.count', { count: missed.length })}</AppText>
          <AppText size={12} tone="warningText">
            {t('common.minutes', { minutes: totalMinutes(missed) })}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          kind="link"
          title={t('carryOver.review')}
          testID="review-missed"
          onPress={() => openOverlay(<MissedSheet only={only} />)}
        />
        <Button
          shape="small"
          title={t('task.move.today')}
          testID="carry-over-all"
          onPress={() => void planTasks(ids, 'today')}
        />
      </View>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningWash,
  },
  facts: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8, paddingVertical: 5 },
  words: { flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
}));
