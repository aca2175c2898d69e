import { SWATCHES } from '@Constants/Palette';
import { BLANK_TASK, firstSettings } from '@Planning/defaults';
import type { CalendarEvent } from '@Types/calendar';
import type {
  Area,
  Dataset,
  Habit,
  HabitCheck,
  Project,
  Rows,
  Settings,
  TableName,
  Tag,
  Task,
} from '@Types/model';

/** Rows and settings of which any key may be left out. */
export type PartialData = { settings?: Partial<Settings> } & {
  [Table in TableName]?: Partial<Rows[Table][number]>[];
};

const createdAt = '2026-01-01T08:00:00.000Z';
const color = SWATCHES.indigo.solid;

let made = 0;
const nextId = (kind: string) => `${kind}-${++made}`;

/** Scenarios may give an instant in any ISO form, and the app stores it in one. */
const stored = (instant = createdAt) => new Date(instant).toISOString();

export const aTag = (given: Partial<Tag> = {}): Tag => {
  const id = given.id ?? nextId('tag');
  return { id, name: id.slice(0, 24), color, sortOrder: 0, ...given };
};

export const anArea = (given: Partial<Area> = {}): Area => ({
  ...aTag({ id: nextId('area'), ...given }),
  createdAt: stored(given.createdAt),
});

export const aProject = (given: Partial<Project> = {}): Project => ({
  areaId: null,
  archived: false,
  ...anArea({ id: nextId('project'), ...given }),
});

export const aTask = (given: Partial<Task> = {}): Task => {
  const id = given.id ?? nextId('task');
  return {
    ...BLANK_TASK,
    id,
    title: id,
    planOrder: 0,
    status: 'open',
    ...given,
    completedAt: given.status === 'done' ? stored(given.completedAt ?? undefined) : null,
    createdAt: stored(given.createdAt),
    updatedAt: stored(given.updatedAt),
  };
};

export const aHabit = (given: Partial<Habit> = {}): Habit => {
  const id = given.id ?? nextId('habit');
  return {
    id,
    name: id,
    color,
    cadence: 'daily',
    archived: false,
    createdAt: '2026-01-01',
    ...given,
    weekdays: given.weekdays ?? [0, 1, 2, 3, 4, 5, 6],
    weeklyTarget: given.weeklyTarget ?? 3,
  };
};

export const aCheck = (given: Partial<HabitCheck>): HabitCheck => ({
  id: nextId('check'),
  habitId: '',
  date: '',
  ...given,
});

export const anEvent = (given: Partial<CalendarEvent>): CalendarEvent => ({
  id: nextId('event'),
  calendarId: 'c1',
  title: 'Meeting',
  start: '',
  end: '',
  allDay: false,
  ...given,
});

export const aDataset = (given: PartialData = {}, settings = firstSettings(1)): Dataset => ({
  settings: { ...settings, ...given.settings },
  areas: (given.areas ?? []).map((row, sortOrder) => anArea({ sortOrder, ...row })),
  projects: (given.projects ?? []).map((row, sortOrder) => aProject({ sortOrder, ...row })),
  tags: (given.tags ?? []).map((row, sortOrder) => aTag({ sortOrder, ...row })),
  tasks: (given.tasks ?? []).map((row, planOrder) => aTask({ planOrder, ...row })),
  habits: (given.habits ?? []).map((row) => aHabit(row)),
  habitChecks: (given.habitChecks ?? []).map((row) => aCheck(row)),
});
