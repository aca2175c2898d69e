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

// The first two shape a new file only. A browser pays for each page that it writes, so pages are
// large. Deleted text is overwritten, and its pages leave the file with the same commit.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA auto_vacuum = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -32000;
  PRAGMA foreign_keys = ON;`;

async function prepare(db: SqlConnection, firstSettings: Settings) {
  await db.script(PRAGMAS);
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
      queue(() => {
        const valid = validated({ settings, put });
        return inTransaction(db, async () => {
          await db.script(DROP_TABLES);
          await migrateFrom(0, db);
          await runWrite(db, valid);
          return readSnapshot(db, range);
        });
      }),
  };
}
