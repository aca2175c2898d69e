import type { SqlConnection } from '@Storage/connection';
import initSqlJs, { type Database } from 'sql.js';

const engine = initSqlJs();

/** An in-memory SQLite, empty or opened from the bytes of a database file. */
export async function connectInMemory(
  file?: Uint8Array,
): Promise<SqlConnection & { raw: Database }> {
  const raw = new (await engine).Database(file);
  return {
    raw,
    script: async (sql) => void raw.exec(sql),
    async query<Row>(sql: string, values = []) {
      const statement = raw.prepare(sql, values);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
