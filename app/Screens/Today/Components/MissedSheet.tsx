import { usePlan, useToday } from '@Hooks/useDay';
import { useOverlay } from '@Hooks/useOverlay';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';

import { useMissedTasks } from '../hooks/useMissedTasks';
import { useTaskChoice } from '../hooks/useTaskChoice';
import { MoveButtons } from './MoveButtons';
import { MoveSheet } from './MoveSheet';

/** It stays open while missed tasks are left, so that each can go its own way. */
export function MissedSheet({ only }: { only?: Day }) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const today = useToday();
  const plan = usePlan(today);
  const choice = useTaskChoice(useMissedTasks(only), 'all');
  return (
    <MoveSheet
      title={t('carryOver.title')}
      day={today}
      preview={[...plan, ...choice.chosen.map((task) => ({ ...task, startMin: null }))]}
      choice={choice}
      buttons={
        <MoveButtons
          tasks={choice.chosen}
          target={today}
          onMoved={() => choice.allChosen && close()}
        />
      }
    />
  );
}
