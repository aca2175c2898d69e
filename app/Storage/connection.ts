export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs statements that take no values. */
  script(sql: string): Promise<void>;
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<T>(db: SqlConnection, work: () => Promise<T>): Promise<T> {
  try {
    await db.script('BEGIN IMMEDIATE');
    const result = await work();
    await db.script('COMMIT');
    return result;
  } catch (error) {
    // After some errors SQLite has rolled back by itself, and refuses to do so again.
    await db.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
