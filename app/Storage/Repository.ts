import type { Dataset, HabitCheck, Rows, Settings, TableName, Task } from '@Types/model';
import type { Day, DayRange } from '@Types/time';

/** What start-up reads: everything but history. */
export type Snapshot = Omit<Dataset, 'habitChecks'>;

/** One transaction. */
export interface Write {
  put?: Partial<Rows>;
  remove?: Partial<Record<Exclude<TableName, 'habitChecks'>, string[]>>;
  uncheck?: Omit<HabitCheck, 'id'>;
  settings?: Settings;
}

export interface DoneQuery {
  search: string;
  limit: number;
  /** The last task of the page before. */
  after?: Task;
}

export type TaskOwner = { table: 'projects' | 'tags'; id: string };

/** Each habit's checked days, oldest first. */
export type CheckedDays = ReadonlyMap<string, readonly Day[]>;

export interface Repository {
  /** Its tasks are the open ones, and the done ones that were planned within `range`. */
  snapshot(range: DayRange): Promise<Snapshot>;
  tasksPlannedIn(range: DayRange): Promise<Task[]>;
  tasksById(ids: string[]): Promise<Task[]>;
  /** Newest first. */
  doneTasks(query: DoneQuery): Promise<Task[]>;
  /** Open and done alike. */
  countTasksOf(owner: TaskOwner): Promise<number>;
  countRows(table: TableName): Promise<number>;
  checkedDays(): Promise<CheckedDays>;
  readAll(): Promise<Dataset>;
  /** Validates, writes, and returns the write as stored, with the rows that a removal changed. */
  commit(write: Write): Promise<Write>;
  /** Drops and recreates every table, fills them from `data`, and returns the new snapshot. */
  replaceAll(data: Pick<Dataset, 'settings'> & Partial<Rows>, range: DayRange): Promise<Snapshot>;
}
