import { rowRules, settingsRules } from '@Planning/rules';
import type { Rows, Settings, TableName, Task } from '@Types/model';

import type { SqlConnection } from './connection';
import { IN_LIST, OWNED_BY, readRowsById } from './reads';
import type { Write } from './Repository';
import { TABLE_NAMES, TABLES } from './tables';

// Bounds the size of one bound value during a restore.
const ROWS_PER_STATEMENT = 2000;

/** The write with its text cleaned. It throws when a row breaks a rule. */
export function validated(write: Write): Write {
  const put = TABLE_NAMES.flatMap((table) => {
    const rows = write.put?.[table];
    return rows ? [[table, rows.map((row) => rowRules[table].parse(row))] as const] : [];
  });
  return {
    ...write,
    put: Object.fromEntries(put),
    settings: write.settings && settingsRules.parse(write.settings),
  };
}

async function putRows<Table extends TableName>(
  db: SqlConnection,
  table: Table,
  rows: Rows[Table][number][],
) {
  const { columns, derived = {} } = TABLES[table];
  const names = [...columns, ...Object.keys(derived)];
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  // An upsert, since INSERT OR REPLACE would delete the row and cascade to its children.
  const sql = `
    INSERT INTO ${table} (${names.join(', ')})
    SELECT ${names.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
  for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
    const values = rows
      .slice(first, first + ROWS_PER_STATEMENT)
      .map((row) => [
        ...columns.map((column) => row[column]),
        ...Object.values(derived).map((derive) => derive(row)),
      ]);
    await db.query(sql, [JSON.stringify(values)]);
  }
}

async function linkTags(db: SqlConnection, tasks: Task[]) {
  const links = tasks.flatMap((task) => task.tagIds.map((tagId) => [task.id, tagId]));
  await db.query(`DELETE FROM taskTags WHERE taskId ${IN_LIST}`, [
    JSON.stringify(tasks.map((task) => task.id)),
  ]);
  if (links.length === 0) return;
  await db.query('INSERT INTO taskTags SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(links),
  ]);
}

async function putSettings(db: SqlConnection, settings: Settings) {
  const pairs = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
  await db.query('REPLACE INTO settings SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(pairs),
  ]);
}

/** Returns the rows that lost their area, project or tag, as the foreign keys left them. */
async function removeRows(
  db: SqlConnection,
  table: TableName,
  ids: string[],
): Promise<Partial<Rows>> {
  const list = [JSON.stringify(ids)];
  const remove = () => db.query(`DELETE FROM ${table} WHERE id ${IN_LIST}`, list);
  if (table !== 'areas' && table !== 'projects' && table !== 'tags') {
    await remove();
    return {};
  }
  const owned = OWNED_BY[table];
  const rows = await db.query<{ id: string }>(`SELECT id FROM ${owned.table} ${owned.where}`, list);
  await remove();
  const ownedIds = rows.map((row) => row.id);
  return { [owned.table]: await readRowsById(db, owned.table, ownedIds) };
}

/** Runs a validated write. Call it inside a transaction. */
export async function runWrite(db: SqlConnection, write: Write): Promise<Write> {
  const put = { ...write.put };
  if (write.settings) await putSettings(db, write.settings);
  if (write.uncheck) {
    const { habitId, date } = write.uncheck;
    await db.query('DELETE FROM habitChecks WHERE habitId = ? AND date = ?', [habitId, date]);
  }
  for (const table of TABLE_NAMES) await putRows(db, table, put[table] ?? []);
  if (put.tasks?.length) await linkTags(db, put.tasks);
  for (const table of TABLE_NAMES) {
    const ids = table === 'habitChecks' ? undefined : write.remove?.[table];
    if (ids?.length) Object.assign(put, await removeRows(db, table, ids));
  }
  return { ...write, put };
}
