import { searchTermOf } from '@Planning/search';
import type { Dataset, Rows, Settings, TableName, Task } from '@Types/model';
import type { Day, DayRange } from '@Types/time';

import type { SqlConnection, SqlValue } from './connection';
import type { CheckedDays, DoneQuery, Snapshot } from './Repository';
import { TABLES } from './tables';

/** Matches a column against a JSON list bound as one value, however long the list is. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** The rows that belong to a list of areas, projects or tags. */
export const OWNED_BY = {
  areas: { table: 'projects', where: `WHERE areaId ${IN_LIST}` },
  projects: { table: 'tasks', where: `WHERE projectId ${IN_LIST}` },
  tags: {
    table: 'tasks',
    where: `WHERE id IN (SELECT taskId FROM taskTags WHERE tagId ${IN_LIST})`,
  },
} as const;

const BY_CREATION = 'ORDER BY createdAt, rowid';
const BY_SORT_ORDER = 'ORDER BY sortOrder, rowid';

// One JSON text crosses from the database's thread far faster than an object for each row.
async function readJson<T>(db: SqlConnection, sql: string, values?: SqlValue[]): Promise<T> {
  const [row] = await db.query<{ json: string }>(sql, values);
  return JSON.parse(row?.json ?? '') as T;
}

/** `clause` is SQL written in this folder. Whatever comes from outside goes in `values`. */
export function readRows<Table extends TableName>(
  db: SqlConnection,
  table: Table,
  clause: string,
  values?: SqlValue[],
): Promise<Rows[Table]> {
  const { columns, read } = TABLES[table];
  const fields = Object.entries({
    ...Object.fromEntries(columns.map((column) => [column, column])),
    ...read,
  }).map(([field, sql]) => `'${field}', ${sql}`);
  return readJson(
    db,
    `SELECT json_group_array(json_object(${fields.join(', ')})) AS json
     FROM (SELECT ${columns.join(', ')} FROM ${table} ${clause}) AS row`,
    values,
  );
}

export const readRowsById = <Table extends TableName>(
  db: SqlConnection,
  table: Table,
  ids: string[],
): Promise<Rows[Table]> => readRows(db, table, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);

export const countRows = (db: SqlConnection, table: TableName, clause = '', values?: SqlValue[]) =>
  readJson<number>(db, `SELECT json(count(*)) AS json FROM ${table} ${clause}`, values);

async function readWithTasks(
  db: SqlConnection,
  where = '',
  values?: SqlValue[],
): Promise<Snapshot> {
  return {
    settings: await readJson<Settings>(
      db,
      'SELECT json_group_object(key, json(value)) AS json FROM settings',
    ),
    areas: await readRows(db, 'areas', BY_SORT_ORDER),
    projects: await readRows(db, 'projects', BY_SORT_ORDER),
    tags: await readRows(db, 'tags', BY_SORT_ORDER),
    tasks: await readRows(db, 'tasks', `${where} ${BY_CREATION}`, values),
    habits: await readRows(db, 'habits', 'ORDER BY rowid'),
  };
}

export const readSnapshot = (db: SqlConnection, { from, to }: DayRange): Promise<Snapshot> =>
  readWithTasks(db, `WHERE status = 'open' OR plannedDate BETWEEN ? AND ?`, [from, to]);

export const readDataset = async (db: SqlConnection): Promise<Dataset> => ({
  ...(await readWithTasks(db)),
  habitChecks: await readRows(db, 'habitChecks', 'ORDER BY rowid'),
});

export const readPlannedTasks = (db: SqlConnection, { from, to }: DayRange): Promise<Task[]> =>
  readRows(db, 'tasks', `WHERE plannedDate BETWEEN ? AND ? ${BY_CREATION}`, [from, to]);

export const readDoneTasks = (db: SqlConnection, { search, limit, after }: DoneQuery) =>
  readRows(
    db,
    'tasks',
    `WHERE status = 'done' AND (completedAt, id) < (?, ?) AND instr(searchText, ?) > 0
     ORDER BY completedAt DESC, id DESC LIMIT ?`,
    // "~" sorts after every date.
    [after?.completedAt ?? '~', after?.id ?? '', searchTermOf(search), limit],
  );

export const readCheckedDays = async (db: SqlConnection): Promise<CheckedDays> =>
  new Map(
    await readJson<[string, Day[]][]>(
      db,
      `SELECT json_group_array(json_array(id, json((
         SELECT json_group_array(date)
         FROM (SELECT date FROM habitChecks WHERE habitId = habits.id ORDER BY date)
       )))) AS json FROM habits`,
    ),
  );
