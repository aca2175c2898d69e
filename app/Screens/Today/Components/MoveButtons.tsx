import { Button } from '@Components/Controls/Button';
import { ButtonRow } from '@Components/Controls/ButtonRow';
import { pick } from '@Components/Pickers/pick';
import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { daysBetween } from '@Planning/days';
import { planTasks, unplanTasks } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const NEAR_MOVES = ['task.move.today', 'task.move.tomorrow'] as const;

interface MoveButtonsProps {
  tasks: Task[];
  /** Where the main button sends them. */
  target: Day;
  onMoved(): void;
  /** A note above the buttons. */
  children?: ReactNode;
}

export function MoveButtons({ tasks, target, onMoved, children }: MoveButtonsProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const near = NEAR_MOVES[daysBetween(today, target)];
  const ids = tasks.map(({ id }) => id);
  const disabled = ids.length === 0;

  const moveTo = async (day: Day | null) => {
    if (await (day ? planTasks(ids, day) : unplanTasks(ids))) onMoved();
  };
  const moveToDate = async () => {
    const day = await pick.day(t('task.move.date'), target);
    if (day) await moveTo(day);
  };

  return (
    <View style={styles.foot}>
      {children}
      <ButtonRow>
        <Button
          kind="secondary"
          title={t('moveSheet.toBacklog')}
          disabled={disabled}
          onPress={() => void moveTo(null)}
        />
        <Button
          kind="secondary"
          title={t('task.move.date')}
          disabled={disabled}
          onPress={() => void moveToDate()}
        />
        <Button
          glow={!disabled}
          title={
            near ? t(near) : t('moveSheet.toDay', { day: formats.day(target, 'medium', today) })
          }
          disabled={disabled}
          testID="move-chosen"
          onPress={() => void moveTo(target)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: CARD_GAP, padding: GUTTER, paddingTop: CARD_GAP },
});
