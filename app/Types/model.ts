import type { Day } from './time';

export interface Area {
  id: string;
  name: string;
  color: string;
  sortOrder: number;
  createdAt: string;
}

export interface Project extends Area {
  areaId: string | null;
  archived: boolean;
}

export type Tag = Omit<Area, 'createdAt'>;

/** What the task editor sets. */
export interface TaskFields {
  title: string;
  notes: string;
  projectId: string | null;
  tagIds: string[];
  estimateMin: number;
  plannedDate: Day | null;
  /** 0 is midnight; only null means that the task has no time. */
  startMin: number | null;
}

export interface Task extends TaskFields {
  id: string;
  /** Orders the untimed tasks of a day. */
  planOrder: number;
  status: 'open' | 'done';
  completedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export type TimedTask = Task & { startMin: number };

export type TaskPatch = Pick<Task, 'id'> & Partial<Task>;

/** What the habit editor sets. */
export interface HabitFields {
  name: string;
  color: string;
  cadence: 'daily' | 'weekly';
  /** 0 is Sunday. Read for daily habits only. */
  weekdays: number[];
  /** Read for weekly habits only. */
  weeklyTarget: number;
}

export interface Habit extends HabitFields {
  id: string;
  archived: boolean;
  createdAt: Day;
}

export interface HabitCheck {
  id: string;
  habitId: string;
  date: Day;
}

export const LANGUAGES = ['en', 'vi', 'de', 'it', 'fr', 'es', 'pt', 'ja', 'ko', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** 0 is Sunday, 1 is Monday. */
export type WeekStart = 0 | 1;

export interface WorkingHours {
  dayStartMin: number;
  dayEndMin: number;
}

export interface Settings extends WorkingHours {
  calendarIds: string[];
  /** Until the user chooses, every calendar shows. */
  calendarsChosen: boolean;
  calendarPrompted: boolean;
  language: Language | 'system';
  weekStart: WeekStart;
  appearance: 'system' | 'light' | 'dark';
  lastBackupAt: string | null;
}

export interface Rows {
  areas: Area[];
  projects: Project[];
  tags: Tag[];
  tasks: Task[];
  habits: Habit[];
  habitChecks: HabitCheck[];
}

export type TableName = keyof Rows;

/** Everything that is stored. */
export interface Dataset extends Rows {
  settings: Settings;
}

/** Each list matches any of its ids, and an empty one matches everything. */
export interface TaskFilter {
  search: string;
  tagIds: string[];
  projectIds: string[];
  areaIds: string[];
}
