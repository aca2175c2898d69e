import type { Settings } from '@Types/model';
import pLimit from 'p-limit';

import { inTransaction, type SqlConnection } from './connection';
import { DATABASE_VERSION, migrateFrom, NewerDatabaseError, versionOf } from './migrations';
import {
  countRows,
  OWNED_BY,
  readCheckedDays,
  readDataset,
  readDoneTasks,
  readPlannedTasks,
  readRowsById,
  readSnapshot,
} from './reads';
import type { Repository } from './Repository';
import { TABLE_NAMES } from './tables';
import { runWrite, validated } from './writes';

// Children first, so that no drop sets off a cascade.
const DROP_TABLES = ['settings', ...TABLE_NAMES, 'taskTags']
  .reverse()
  .map((table) => `DROP TABLE ${table};`)
  .join('\n');

async function prepare(db: SqlConnection, firstSettings: Settings) {
  await db.script('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const version = await versionOf(db);
  if (version > DATABASE_VERSION) throw new NewerDatabaseError();
  if (version === DATABASE_VERSION) return;
  await inTransaction(db, async () => {
    await migrateFrom(version, db);
    if (version === 0) await runWrite(db, validated({ settings: firstSettings }));
  });
}

/** Brings the database up to date. A new one starts with `firstSettings`. */
export async function openRepository(
  db: SqlConnection,
  firstSettings: Settings,
): Promise<Repository> {
  await prepare(db, firstSettings);
  // Statements that overlap on one connection share a transaction, so reads queue as well.
  const queue = pLimit(1);

  return {
    snapshot: (range) => queue(readSnapshot, db, range),
    tasksPlannedIn: (range) => queue(readPlannedTasks, db, range),
    tasksById: (ids) => queue(() => readRowsById(db, 'tasks', ids)),
    doneTasks: (query) => queue(readDoneTasks, db, query),
    countTasksOf: ({ table, id }) =>
      queue(countRows, db, 'tasks', OWNED_BY[table].where, [JSON.stringify([id])]),
    countRows: (table) => queue(countRows, db, table),
    checkedDays: () => queue(readCheckedDays, db),
    readAll: () => queue(readDataset, db),

    commit: (write) =>
      queue(() => {
        const valid = validated(write);
        return inTransaction(db, () => runWrite(db, valid));
      }),

    replaceAll: ({ settings, ...put }, range) =>
      queue(async () => {
        const valid = validated({ settings, put });
        const snapshot = await inTransaction(db, async () => {
          await db.script(DROP_TABLES);
          await migrateFrom(0, db);
          await runWrite(db, valid);
          return readSnapshot(db, range);
        });
        // secure_delete has zeroed the old pages, so a failure here only leaves a larger file.
        await db.script('VACUUM').catch(() => undefined);
        return snapshot;
      }),
  };
}
