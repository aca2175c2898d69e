import { claimStorage } from '@Services/storageAccess';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './connection';
import { OpenElsewhereError } from './openFaults';

export async function connectOnDevice(name = 'daymason.db'): Promise<SqlConnection> {
  if (name !== ':memory:' && !(await claimStorage())) throw new OpenElsewhereError();
  const db = await openDatabaseAsync(name);
  return {
    script: (sql) => db.execAsync(sql),
    query: (sql, values = []) => db.getAllAsync(sql, values),
  };
}
