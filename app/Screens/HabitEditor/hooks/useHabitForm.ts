import { freshColor } from '@Components/Forms/ColorField';
import { useEditorForm } from '@Components/Forms/useEditorForm';
import { confirm } from '@Components/Overlays/confirm';
import { zodResolver } from '@hookform/resolvers/zod';
import { i18n } from '@Locales/i18n';
import { BLANK_HABIT, type HabitLog } from '@Planning/habits';
import { habitFieldRules } from '@Planning/rules';
import { streakDrops } from '@Planning/streaks';
import { useDataStore } from '@Stores/dataStore';
import { createHabit, updateHabit } from '@Stores/habitActions';
import type { HabitFields } from '@Types/model';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Whether the edit may be saved: it lowers no streak, or the user has seen both numbers. */
async function mayEdit(log: HabitLog, fields: HabitFields): Promise<boolean> {
  const drops = streakDrops(log, fields).map(({ streak, before, after }) =>
    i18n.t(`habitEditor.drop.${streak}`, {
      before: i18n.t(`habit.length.${log.habit.cadence}`, { count: before }),
      after: i18n.t(`habit.length.${fields.cadence}`, { count: after }),
    }),
  );
  if (drops.length === 0) return true;
  return confirm({
    title: i18n.t('habitEditor.dropTitle'),
    message: [...drops, i18n.t('habitEditor.dropKept')].join('\n\n'),
    action: i18n.t('habitEditor.saveAnyway'),
    cancel: i18n.t('discard.keep'),
  });
}

/** Without a log, it makes a habit. */
export function useHabitForm(log?: HabitLog) {
  const [newId] = useState(randomUUID);
  const defaultValues = log
    ? habitFieldRules.parse(log.habit)
    : { ...BLANK_HABIT, color: freshColor(useDataStore.getState().habits) };
  const { form, scroller, submit } = useEditorForm<HabitFields>(
    { resolver: zodResolver(habitFieldRules), defaultValues },
    ['name'],
  );
  const { dirtyFields } = form.formState;

  const store = async (fields: HabitFields) => {
    if (!log) return createHabit(newId, fields);
    const changed = Object.entries(fields).filter(([field]) => field in dirtyFields);
    return (await mayEdit(log, fields)) && updateHabit(log.habit.id, Object.fromEntries(changed));
  };

  return { control: form.control, scroller, save: () => submit(store) };
}
