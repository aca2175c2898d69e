import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './connection';

export async function connectOnDevice(name = 'daymason.db'): Promise<SqlConnection> {
  const db = await openDatabaseAsync(name);
  return {
    script: (sql) => db.execAsync(sql),
    query: (sql, values = []) => db.getAllAsync(sql, values),
  };
}
