import { i18n } from '@Locales/i18n';
import { addDays } from '@Planning/days';
import { syncClock } from '@Stores/dayStore';
import { duplicateTask, planTasks, unplanTasks } from '@Stores/taskActions';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../Controls/IconButton';
import { openMenu } from '../Overlays/menu';
import type { Option } from '../Overlays/OptionRow';
import { pick } from '../Pickers/pick';

/** Today, tomorrow or a date, less the day `from`. Work with no day is planned; other work is moved. */
export function dayOptions(from: Day | null, onChoose: (day: Day) => void): Option[] {
  const today = syncClock().day;
  const verb = from === null ? 'plan' : 'move';
  const near = [
    { day: today, icon: 'sunny-outline', title: i18n.t(`task.${verb}.today`) },
    { day: addDays(today, 1), icon: 'arrow-redo-outline', title: i18n.t(`task.${verb}.tomorrow`) },
  ] as const;
  const title = i18n.t(`task.${verb}.date`);
  return [
    ...near
      .filter(({ day }) => day !== from)
      .map(({ day, ...option }) => ({ ...option, onPress: () => onChoose(day) })),
    {
      title,
      icon: 'calendar-outline',
      testID: 'choose-date',
      onPress: () =>
        void pick
          .day(title, from && from > today ? from : today)
          .then((day) => day && onChoose(day)),
    },
  ];
}

export const unplanOption = (onPress: () => void): Option => ({
  title: i18n.t('task.unplan'),
  icon: 'file-tray-outline',
  onPress,
});

const optionsFor = ({ id, plannedDate }: Task): Option[] => [
  ...dayOptions(plannedDate, (day) => void planTasks([id], day)),
  ...(plannedDate === null ? [] : [unplanOption(() => unplanTasks([id]))]),
  { title: i18n.t('task.duplicate'), icon: 'copy-outline', onPress: () => void duplicateTask(id) },
];

/** `more` follows the options that every task has. */
export function TaskMenuButton({ task, more = [] }: { task: Task; more?: Option[] }) {
  const { t } = useTranslation();
  return (
    <IconButton
      bare
      icon="ellipsis-vertical"
      tone="secondary"
      label={t('task.menu', { title: task.title })}
      testID={`menu-${task.id}`}
      onPress={() => openMenu(task.title, [...optionsFor(task), ...more])}
    />
  );
}
