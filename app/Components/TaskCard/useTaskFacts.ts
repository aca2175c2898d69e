import { useTheme } from '@Contexts/ThemeContext';
import { useProject } from '@Hooks/useData';
import { useToday } from '@Hooks/useDay';
import { useDayName, useFormats } from '@Hooks/useFormats';
import { isMissed, isOpen, isTimed } from '@Planning/plan';
import { useDataStore } from '@Stores/dataStore';
import type { Task } from '@Types/model';
import { useTranslation } from 'react-i18next';

/** What a card says that its list does not already. */
export interface FactOptions {
  showDay?: boolean;
  showProject?: boolean;
  /** Says "Inbox" where a project's name would stand. */
  showInbox?: boolean;
}

const SHOWN_TAGS = 3;

export type TaskFacts = ReturnType<typeof useTaskFacts>;

/** All that a task's card shows, and the same in one `label` for screen readers. */
export function useTaskFacts(task: Task, { showDay, showProject, showInbox }: FactOptions) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const today = useToday();
  const project = useProject(task.projectId);
  const tint = useTheme().tint(project?.color);
  const allTags = useDataStore((data) => data.tags).filter((tag) => task.tagIds.includes(tag.id));
  const tags = allTags.slice(0, SHOWN_TAGS);
  const moreTags = allTags.length > SHOWN_TAGS ? `+${allTags.length - SHOWN_TAGS}` : undefined;

  const timing = [
    showDay && task.plannedDate !== null && dayName(task.plannedDate),
    isTimed(task) && formats.time(task.startMin),
    t('common.minutes', { minutes: task.estimateMin }),
  ].filter((part) => typeof part === 'string');
  const inbox = showInbox ? t('common.inbox') : undefined;
  const projectName = showProject ? (project?.name ?? inbox) : undefined;
  const missed = showDay && isMissed(task, today) ? t('task.missed') : undefined;
  const names = allTags.map((tag) => tag.name);
  const shown = [
    task.title,
    missed,
    ...names.slice(0, SHOWN_TAGS),
    moreTags,
    ...timing,
    projectName,
  ];
  const label = [...shown, ...names.slice(SHOWN_TAGS)].filter(Boolean).join(', ');

  return {
    title: task.title,
    done: !isOpen(task),
    tint,
    timing,
    projectName,
    missed,
    tags,
    moreTags,
    label,
  };
}
