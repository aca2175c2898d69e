import { claimStorage } from '@Services/storageAccess';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './connection';
import { OpenElsewhereError } from './openFaults';

export async function connectOnDevice(name = 'daymason.db'): Promise<SqlConnection> {
  if (name !== ':memory:' && !(await claimStorage())) throw new OpenElsewhereError();
  // A retry, or a new Android activity, opens it again. Handles share one connection by default,
  // which Android closes as soon as any of them is garbage-collected.
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    script: (sql) => db.execAsync(sql),
    query: (sql, values = []) => db.getAllAsync(sql, values),
  };
}
