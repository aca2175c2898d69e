import { GUTTER } from '@Constants/Layout';
import { usePlan, useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { useKeyboardShown } from '@Hooks/useKeyboardShown';
import { useOverlay } from '@Hooks/useOverlay';
import { tasksNamed } from '@Planning/backlog';
import { toggled } from '@Planning/lists';
import { isOpen } from '@Planning/plan';
import { useDataStore } from '@Stores/dataStore';
import { openOverlay } from '@Stores/overlayStore';
import { planTasks } from '@Stores/taskActions';
import type { Task, TaskFields } from '@Types/model';
import type { Day } from '@Types/time';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CapacityCard } from '../Capacity/CapacityCard';
import { Button } from '../Controls/Button';
import { Sheet } from '../Overlays/Sheet';
import { SelectableTaskCard } from '../TaskCard/SelectableTaskCard';
import { TaskFinder } from '../TaskList/TaskFinder';
import { askQuickTask } from './QuickTaskDialog';

/** Open tasks with no day. Those in `firstIds` come first. */
function useUnplanned(firstIds: string[]): Task[] {
  const held = useDataStore((data) => data.tasks);
  return useMemo(() => {
    const unplanned = held.filter((task) => isOpen(task) && task.plannedDate === null);
    return [...new Set([...tasksNamed(firstIds, unplanned), ...unplanned])];
  }, [held, firstIds]);
}

function BacklogPicker({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const date = useFormats().day(day, 'medium', useToday());
  const plan = usePlan(day);
  const typing = useKeyboardShown();
  const [createdIds, setCreatedIds] = useState<string[]>([]);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [saving, setSaving] = useState(false);
  const unplanned = useUnplanned(createdIds);
  const chosen = useMemo(() => tasksNamed(chosenIds, unplanned), [chosenIds, unplanned]);

  const toggle = useCallback((id: string) => {
    // The preview gives its room to the keyboard, so a choice takes that room back.
    Keyboard.dismiss();
    setChosenIds((ids) => toggled(ids, id));
  }, []);

  const renderTask = useCallback(
    (task: Task) => (
      <SelectableTaskCard
        showProject
        showInbox
        task={task}
        selected={chosenIds.includes(task.id)}
        onToggle={toggle}
      />
    ),
    [chosenIds, toggle],
  );

  async function create(preset: Partial<TaskFields>) {
    const id = await askQuickTask(preset);
    if (id === null) return;
    setCreatedIds((ids) => [id, ...ids]);
    toggle(id);
  }

  async function addToPlan() {
    setSaving(true);
    const ids = chosen.map(({ id }) => id);
    if (await planTasks(ids, day)) close();
    else setSaving(false);
  }

  return (
    <Sheet tall title={t('task.addFromBacklog')} aside={date}>
      {/* The key drops the search that found nothing, so that the new task shows among the rest. */}
      <TaskFinder
        key={createdIds.length}
        tasks={unplanned}
        renderTask={renderTask}
        onCreate={create}
      >
        <View style={[styles.preview, typing && styles.away]}>
          <CapacityCard day={day} plan={[...plan, ...chosen]} testID="preview" />
        </View>
      </TaskFinder>
      <View style={[styles.footer, typing && styles.away]}>
        <Button
          shape="pill"
          glow={chosen.length > 0}
          title={
            chosen.length > 0 ? t('picker.addSome', { chosen: chosen.length }) : t('picker.add')
          }
          disabled={chosen.length === 0 || saving}
          testID="picker-add"
          onPress={addToPlan}
        />
      </View>
    </Sheet>
  );
}

export const openBacklogPicker = (day: Day): void => openOverlay(<BacklogPicker day={day} />);

const styles = StyleSheet.create({
  preview: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  footer: { alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 12 },
  away: { display: 'none' },
});
