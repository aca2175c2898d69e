import { MAX_BACKUP_BYTES } from '@Storage/backupFormat';
import { readBackup } from '@Storage/backupReader';

import { backupText, SAVED_AT, SAVED_DATA } from '../support/backups';

const read = (content: string | Buffer) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return readBackup({ size: bytes.length, arrayBuffer: async () => bytes.buffer });
};

const TEXT = backupText();
const reversedKeys = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['as it was written', TEXT],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['with +00:00 for Z', TEXT.replaceAll('.000Z', '+00:00')],
  ['with a time in another zone', TEXT.replaceAll(SAVED_AT, '2027-01-03 23:35:00+05:30')],
  ['with tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['on one line, its keys in another order', JSON.stringify(JSON.parse(TEXT, reversedKeys))],
  ['with fields that the app does not know', backupText(({ tasks }) => (tasks[0].extra = 1))],
])('a backup reads the same %s', async (_, text) => {
  expect(await read(text)).toEqual({ savedAt: SAVED_AT, data: SAVED_DATA });
});

test.each([
  ['an empty file', 'cutShort', ''],
  ['a table', 'notBackup', 'title,minutes\nPlan,30\n'],
  ['other JSON', 'notBackup', '{"version": 1, "tasks": []}'],
  ['null', 'notBackup', 'null'],
  ['a picture', 'notText', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['UTF-16', 'notText', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Latin-1', 'notText', Buffer.from(TEXT.replace('Clear inbox', 'Büro'), 'latin1')],
  ['a stray comma', 'damaged', TEXT.replace('"version": 1,', '"version": 1,,')],
  ['a stray quote', 'damaged', TEXT.replace('Clear inbox', 'A 5" nail')],
  ['a newer version of any shape', 'newer', '{"format": "daymason-backup", "version": 2}'],
])('%s is refused as %s', async (_, cause, content) => {
  expect(await read(content)).toEqual({ cause });
});

test('a file cut at any byte, inside a character too, is cut short', async () => {
  const task = { ...SAVED_DATA.tasks[0], title: 'Việc 🧱 "}" \\', notes: '}\n}' };
  const bytes = Buffer.from(
    backupText((content) =>
      Object.assign(content, { tasks: [task], projects: [], habits: [], habitChecks: [] }),
    ),
  );
  for (let length = 0; length < bytes.length; length++) {
    expect(await read(bytes.subarray(0, length))).toEqual({ cause: 'cutShort' });
  }
});

test.each([
  ['version', (file) => (file.version = '1')],
  ['savedAt', (file) => delete file.savedAt],
  ['savedAt', (file) => (file.savedAt = '2027-01-03T18:05:00')],
  ['tasks', (file) => delete file.tasks],
  ['settings.dayEndMin', (file) => (file.settings.dayEndMin = 60)],
])('a bad %s is named', async (field, edit) => {
  expect(await read(backupText(edit))).toMatchObject({ cause: 'badPart', field });
});

test.each([
  ['badRow', 'tasks', 3, 'estimateMin', 721],
  ['badRow', 'tasks', 2, 'startMin', 1425],
  ['badRow', 'tasks', 2, 'tagIds', [7]],
  ['badRow', 'areas', 1, 'name', ' '],
  ['badRow', 'habitChecks', 9, 'date', '2026-02-30'],
  ['dangling', 'projects', 2, 'areaId', 'gone'],
  ['dangling', 'tasks', 4, 'projectId', 'work'],
  ['dangling', 'tasks', 5, 'tagIds', ['focus', 'gone']],
  ['dangling', 'habitChecks', 6, 'habitId', 'gone'],
  ['sameId', 'tasks', 7, 'id', 'inbox'],
  ['sameId', 'habitChecks', 2, 'id', SAVED_DATA.habitChecks[0].id],
  ['sameCheck', 'habitChecks', 4, 'date', SAVED_DATA.habitChecks[0].date],
  ['sameTag', 'tags', 3, 'name', ' URGENT'],
])('%s names %s, row %d, %s', async (cause, table, row, field, value) => {
  expect(await read(backupText((file) => (file[table][row - 1][field] = value)))).toMatchObject({
    cause,
    table,
    row,
    field,
    id: field === 'id' ? value : SAVED_DATA[table][row - 1].id,
    ...(cause.startsWith('same') && { earlierRow: 1 }),
  });
});

test('a file over 100 MB is refused unread, or once read if it gave no size', async () => {
  const arrayBuffer = jest.fn(async () => new ArrayBuffer(MAX_BACKUP_BYTES + 1));
  expect(await readBackup({ size: 100_000_001, arrayBuffer })).toEqual({ cause: 'tooLarge' });
  expect(arrayBuffer).not.toHaveBeenCalled();
  expect(await readBackup({ size: 0, arrayBuffer })).toEqual({ cause: 'tooLarge' });
});
