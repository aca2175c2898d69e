import { AppText } from '@Components/AppText';
import { CARD_GAP, RADIUS } from '@Constants/Layout';
import { useProjectTint } from '@Hooks/useData';
import { useMinuteOn, usePlan } from '@Hooks/useDay';
import { isInProgress, isTimed } from '@Planning/plan';
import { overdueAt } from '@Planning/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayOutlook } from './DayOutlook';
import { Headline } from './Headline';
import { ReplanOffer } from './ReplanOffer';
import { RunningTask } from './RunningTask';
import type { ArrangeProps } from './types';

/** What is in progress or next, and how much of the day is left. */
export function LiveCard({ day, onArranged }: ArrangeProps) {
  const { t } = useTranslation();
  const plan = usePlan(day);
  const minute = useMinuteOn(day);
  const overdue = minute === null ? 0 : overdueAt(plan, minute).length;
  const running = plan
    .filter(isTimed)
    .flatMap((task) => (minute !== null && isInProgress(task, minute) ? { task, minute } : []));
  const alone = running.length === 1 ? running[0] : undefined;
  const tint = useProjectTint(alone?.task.projectId ?? null);
  const headline = <Headline day={day} plan={plan} color={tint.text} />;

  return (
    <View testID="timeline-header" style={[styles.card, { backgroundColor: tint.card }]}>
      {running.length === 0 && (
        <DayOutlook day={day} plan={plan}>
          {headline}
        </DayOutlook>
      )}
      {alone && <RunningTask {...alone}>{headline}</RunningTask>}
      {running.length > 1 && (
        <View>
          <AppText size={14}>{t('live.several', { count: running.length })}</AppText>
          {headline}
        </View>
      )}
      {overdue > 0 && <ReplanOffer day={day} count={overdue} onArranged={onArranged} />}
      {!alone && running.map((each) => <RunningTask key={each.task.id} {...each} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as with one task in progress, so that the grid stays put from day to day.
  card: {
    justifyContent: 'center',
    gap: CARD_GAP - 2,
    minHeight: 84,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
