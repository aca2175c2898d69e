import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readDataset } from '@Storage/reads';
import { chooseBackup, restoreBackup } from '@Stores/backupActions';
import { startSession } from '@Stores/session';

import { connectInMemory } from '../standIns/memoryConnection';
import { resetPhone } from '../standIns/phoneFiles';
import { scenarioServices } from '../standIns/scenario';

jest.mock('expo-file-system', () => require('../standIns/phoneFiles').fileSystem);

const FOLDER = path.join(__dirname, '../fixtures');
const kept = (name: string) => readFileSync(path.join(FOLDER, name));
const STEMS = [...new Set(readdirSync(FOLDER).map((file) => path.parse(file).name))];

async function startOn(file?: Uint8Array) {
  const db = await connectInMemory(file);
  await startSession(scenarioServices({}, async () => db));
  return db;
}

// Each pair holds the same data. A later version may add fields, but must keep all of these.
describe.each(STEMS)('%s', (stem) => {
  const { settings, areas, projects, tags, tasks, habits, habitChecks } = JSON.parse(
    kept(`${stem}.json`).toString(),
  );
  const everything = { settings, areas, projects, tags, tasks, habits, habitChecks };

  test('the database opens whole', async () => {
    const db = await startOn(kept(`${stem}.db`));
    expect(await readDataset(db)).toMatchObject(everything);
    expect(await db.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await db.query('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('the backup restores whole', async () => {
    const db = await startOn();
    resetPhone({ picks: 'file', folder: new Map([['file', kept(`${stem}.json`)]]) });
    expect(await restoreBackup((await chooseBackup()).backup)).toBe(true);
    expect(await readDataset(db)).toMatchObject(everything);
  });
});
