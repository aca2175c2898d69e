import { indexById } from '@Planning/lists';
import { readDataset } from '@Storage/reads';
import { TABLE_NAMES } from '@Storage/tables';
import { chooseBackup, eraseEverything, restoreBackup, saveBackup } from '@Stores/backupActions';
import { startSession } from '@Stores/session';
import fc from 'fast-check';

import { connectInMemory } from '../standIns/memoryConnection';
import { phone, resetPhone } from '../standIns/phoneFiles';
import { scenarioServices } from '../standIns/scenario';
import { anyDataset } from '../support/anyDataset';
import { backupText, SAVED_DATA } from '../support/backups';
import { aDataset } from '../support/builders';
import { TODAY } from '../support/moment';
import { seeded } from '../support/seeded';
import { yearsOfUse } from '../support/yearsOfUse';

jest.mock('expo-file-system', () => require('../standIns/phoneFiles').fileSystem);

async function openOn(data) {
  resetPhone();
  const db = await connectInMemory();
  await startSession(scenarioServices({ data }, async () => db));
  return db;
}

async function expectRoundTrip(data) {
  const db = await openOn(data);
  await saveBackup();
  const saved = await readDataset(db);
  expect(saved).toEqual({
    ...data,
    settings: { ...data.settings, lastBackupAt: expect.any(String) },
  });

  await eraseEverything();
  expect(await readDataset(db)).toEqual(aDataset());

  [phone.picks] = phone.folder.keys();
  await restoreBackup((await chooseBackup()).backup);
  expect(await readDataset(db)).toEqual(saved);
}

test('backup, erase and restore give identical data', () =>
  fc.assert(fc.asyncProperty(anyDataset, expectRoundTrip), { numRuns: 50 }));

test('ten years of data come back identical too', () => expectRoundTrip(yearsOfUse(10, TODAY)));

const ODD_VALUES = [
  ...[undefined, null, true, -1, 0, 1, 7.5, 1440, 2 ** 31, 1e308],
  ...['', ' ', '\0', '\ud83e', 'x'.repeat(300), '__proto__', "'); DROP TABLE tasks; --"],
  ...['done', 'weekly', 'FOCUS', 'focus', 'work', 'post', 'run', TODAY, '2026-02-30'],
  ...[[], [null], [[]], ['focus', 'focus'], [1, 1], {}],
];

function damagedBackup({ int, pick, chance }: ReturnType<typeof seeded>): Buffer {
  const inBytes = chance(40);
  const bytes = Buffer.from(
    backupText((content) => {
      content.habitChecks.length = 8;
      content.tasks.length = 5;
      if (inBytes) return;
      let parent = content;
      let key = pick(Object.keys(parent));
      while (
        typeof parent[key] === 'object' &&
        Object.keys(parent[key] ?? {}).length &&
        chance(90)
      ) {
        parent = parent[key];
        key = pick(Object.keys(parent));
      }
      parent[key] = pick(chance(75) ? ODD_VALUES : Object.values(parent));
    }),
  );
  if (!inBytes) return bytes;
  const at = int(0, bytes.length);
  const noise = Buffer.from(Array.from({ length: int(0, 2) }, () => int(0, 160)));
  return Buffer.concat([
    bytes.subarray(0, at),
    noise,
    bytes.subarray(at + pick([0, 1, 1, 40, 1e6])),
  ]);
}

const inAnyOrder = ({ settings, ...tables }) => [
  settings,
  ...TABLE_NAMES.map((table) => Object.fromEntries(indexById(tables[table]))),
];

test('a damaged file is refused with a cause and changes nothing, or is restored whole', async () => {
  const db = await openOn(SAVED_DATA);
  const random = seeded(7);
  const outcomes = new Set();
  let expected = SAVED_DATA;
  for (let run = 0; run < 1500; run++) {
    resetPhone({ picks: 'file', folder: new Map([['file', damagedBackup(random)]]) });
    const { cause = 'restored', backup } = await chooseBackup();
    outcomes.add(cause);
    if (backup) {
      expect(await restoreBackup(backup)).toBe(true);
      const ofDevice = { calendarIds: [], calendarsChosen: false, calendarPrompted: false };
      expected = { ...backup.data, settings: { ...backup.data.settings, ...ofDevice } };
    }
    expect(inAnyOrder(await readDataset(db))).toEqual(inAnyOrder(expected));
  }
  // "unreadable" would be an exception inside the reader.
  expect(outcomes).not.toContain('unreadable');
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['restored', 'badRow', 'dangling', 'damaged', 'cutShort']),
  );
});
