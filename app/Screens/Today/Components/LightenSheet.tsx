import { AppText } from '@Components/AppText';
import { usePlan, useToday } from '@Hooks/useDay';
import { useDayName } from '@Hooks/useFormats';
import { useOverlay } from '@Hooks/useOverlay';
import { addDays } from '@Planning/days';
import { isOpen } from '@Planning/plan';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDayLoad } from '../hooks/useDayLoad';
import { useTaskChoice } from '../hooks/useTaskChoice';
import { MoveButtons } from './MoveButtons';
import { MoveSheet } from './MoveSheet';

/** Takes work off an over-full day, and says whether the next one has room for it. */
export function LightenSheet({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const dayName = useDayName();
  const today = useToday();
  const choice = useTaskChoice(usePlan(day).filter(isOpen), 'none');
  const target = day < today ? today : addDays(day, 1);
  const targetPlan = [...usePlan(target), ...choice.chosen];
  const { over, words } = useDayLoad(target, dayName(target, 'medium'), targetPlan);
  return (
    <MoveSheet
      title={t('moveSheet.choose')}
      day={day}
      preview={choice.tasks.filter((task) => !choice.isChosen(task))}
      choice={choice}
      buttons={
        <MoveButtons tasks={choice.chosen} target={target} onMoved={close}>
          <AppText size={14} tone={over ? 'warningText' : 'secondary'} style={styles.note}>
            {words}
          </AppText>
        </MoveButtons>
      }
    />
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
