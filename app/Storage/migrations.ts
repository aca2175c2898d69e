import type { SqlConnection } from './connection';

/** Step N takes a database from version N - 1 to N. A released step is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE areas (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    areaId TEXT REFERENCES areas (id) ON DELETE SET NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX projectsByArea ON projects (areaId);

  CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    nameKey TEXT NOT NULL UNIQUE
  );

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    projectId TEXT REFERENCES projects (id) ON DELETE SET NULL,
    estimateMin INTEGER NOT NULL,
    plannedDate TEXT,
    startMin INTEGER,
    planOrder INTEGER NOT NULL,
    status TEXT NOT NULL,
    completedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE INDEX tasksByPlannedDate ON tasks (plannedDate);
  CREATE INDEX tasksByProject ON tasks (projectId);
  CREATE INDEX tasksByStatus ON tasks (status, completedAt, id);

  CREATE TABLE taskTags (
    taskId TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (taskId, tagId)
  ) WITHOUT ROWID;
  CREATE INDEX taskTagsByTag ON taskTags (tagId);

  CREATE TABLE habits (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    cadence TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    weeklyTarget INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE habitChecks (
    id TEXT PRIMARY KEY NOT NULL,
    habitId TEXT NOT NULL REFERENCES habits (id) ON DELETE CASCADE,
    date TEXT NOT NULL
  );
  CREATE UNIQUE INDEX habitChecksByHabit ON habitChecks (habitId, date);
  `,
];

export class NewerDatabaseError extends Error {}

/** 0 for a new database. */
export async function versionOf(db: SqlConnection): Promise<number> {
  const [row] = await db.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export const DATABASE_VERSION = MIGRATIONS.length;

/** Call it inside a transaction, so that a failed step leaves the old version whole. */
export async function migrateFrom(version: number, db: SqlConnection): Promise<void> {
  for (const step of MIGRATIONS.slice(version)) await db.script(step);
  await db.script(`PRAGMA user_version = ${DATABASE_VERSION}`);
}
