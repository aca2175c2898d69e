import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { Sheet } from '@Components/Overlays/Sheet';
import { TaskSummary } from '@Components/TaskCard/TaskSummary';
import { useTaskFacts } from '@Components/TaskCard/useTaskFacts';
import { TaskFinder } from '@Components/TaskList/TaskFinder';
import { RADIUS } from '@Constants/Layout';
import { useToday } from '@Hooks/useDay';
import { useFormats } from '@Hooks/useFormats';
import { useOverlay } from '@Hooks/useOverlay';
import { BLANK_TASK } from '@Planning/defaults';
import { isMissed, isOpen, isTimed, planOf } from '@Planning/plan';
import { startWithinDay } from '@Planning/snapping';
import { useNavigation } from '@react-navigation/native';
import { useDataStore } from '@Stores/dataStore';
import { openOverlay } from '@Stores/overlayStore';
import { scheduleTask } from '@Stores/taskActions';
import type { Task, TaskFields } from '@Types/model';
import type { Day, WallTime } from '@Types/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** The day's tray first, then missed work, then the backlog. */
function candidatesFor(tasks: readonly Task[], day: Day, today: Day): Task[] {
  const open = tasks.filter(isOpen);
  return [
    ...planOf(open, day).filter((task) => !isTimed(task)),
    ...open.filter((task) => task.plannedDate !== day && isMissed(task, today)),
    ...open.filter((task) => task.plannedDate === null),
  ];
}

function Candidate({ task, onChoose }: { task: Task; onChoose(task: Task): void }) {
  const { t } = useTranslation();
  const facts = useTaskFacts(task, { showDay: true, showProject: true });
  return (
    <Touchable
      label={t('slot.choose', { task: facts.label })}
      testID={`slot-task-${task.id}`}
      onPress={() => onChoose(task)}
      style={[styles.card, { backgroundColor: facts.tint.card }]}
    >
      <Icon name="add-circle-outline" size={28} color={facts.tint.text} />
      <TaskSummary facts={facts} />
    </Touchable>
  );
}

function SlotSheet({ day, minute }: WallTime) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const { close } = useOverlay();
  const tasks = useDataStore((data) => data.tasks);
  const candidates = useMemo(() => candidatesFor(tasks, day, today), [tasks, day, today]);

  const choose = ({ id, estimateMin }: Task) => {
    close();
    void scheduleTask(id, day, startWithinDay(minute, estimateMin));
  };
  const create = (preset: Partial<TaskFields>) => {
    const startMin = startWithinDay(minute, BLANK_TASK.estimateMin);
    close();
    navigation.navigate('TaskEditor', { preset: { ...preset, plannedDate: day, startMin } });
  };

  return (
    <Sheet
      tall
      title={t('slot.title', { time: formats.time(minute) })}
      aside={formats.day(day, 'medium', today)}
    >
      <TaskFinder
        tasks={candidates}
        renderTask={(task) => <Candidate task={task} onChoose={choose} />}
        onCreate={create}
      />
    </Sheet>
  );
}

/** Asks which task should start at `minute`. */
export const openSlotSheet = (day: Day, minute: number): void =>
  openOverlay(<SlotSheet day={day} minute={minute} />);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 11,
    borderRadius: RADIUS.card,
  },
});
