import { dismissTopOverlay } from '@Stores/overlayStore';
import { services } from '@Stores/services';
import { takeTurn } from '@Stores/write';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { phone, resetPhone } from '../standIns/phoneFiles';
import { backupText, SAVED_DATA } from '../support/backups';
import { aDataset } from '../support/builders';
import { press, settle } from '../support/launch';
import { launchInSettings } from '../support/settings';

jest.mock('expo-file-system', () => require('../standIns/phoneFiles').fileSystem);

const toast = () => screen.queryByTestId('toast');
const ONE_TASK = { data: { tasks: [{ title: 'Kept' }] } };

describe.each(['android', 'ios'] as const)('saving on %s', (system) => {
  beforeEach(() => void resetPhone({ system }));

  test('writes all that is stored, says when, and never overwrites an earlier file', async () => {
    const app = await launchInSettings(ONE_TASK);
    await press('Save a backup, No backup saved yet');
    expect(toast()).toHaveTextContent(/Backup saved/);
    const first = phone.folder.get('daymason-backup-2027-01-07.json');
    expect(JSON.parse(Buffer.from(first).toString())).toMatchObject({
      version: 1,
      ...(await app.stored()),
    });

    await press('Save a backup, Last saved 7 January at 11:20');
    expect(phone.folder.size).toBe(2);
    expect(phone.folder.get('daymason-backup-2027-01-07.json')).toBe(first);
  });

  test('a cancelled picker is no error, and a double tap opens one', async () => {
    phone.cancels = true;
    const app = await launchInSettings();
    fireEvent.press(screen.getByRole('button', { name: /^Save a backup/ }));
    await press(/^Save a backup/);
    await press(/^Restore from a backup/);
    expect(phone.pickersOpened).toBe(2);
    expect(toast()).toBeNull();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect((await app.stored()).settings.lastBackupAt).toBeNull();
  });

  test('a full disk leaves no half file, and does not count as a backup', async () => {
    phone.diskFull = true;
    await launchInSettings();
    await press(/^Save a backup/);
    expect(toast()).toHaveTextContent(/Couldn't save the backup/);
    expect(phone.folder.size).toBe(0);
    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  });
});

test('a file too large to restore is saved with a warning', async () => {
  resetPhone();
  await launchInSettings();
  const tasks = Array(5000).fill({ notes: 'x'.repeat(20_000) });
  jest.spyOn(services().repository, 'readAll').mockResolvedValue(aDataset({ tasks }));
  await press(/^Save a backup/);
  expect(toast()).toHaveTextContent(/over 100 MB and can't be restored/);
  expect(phone.folder.size).toBe(1);
});

async function choose(text: string, given: Partial<typeof phone> = {}) {
  resetPhone({ ...given, picks: 'file', folder: new Map([['file', Buffer.from(text)]]) });
  await press(/^Restore from a backup/);
}

test.each([{ system: 'android' }, { system: 'ios' }, { system: 'ios', picksCopy: false }] as const)(
  "reading a file keeps no copy of it, and leaves the user's own: %j",
  async (given) => {
    await launchInSettings();
    for (const [text, offer] of [
      [backupText(), 'restore-agree'],
      ['A diary', 'restore-again'],
    ]) {
      await choose(text, given);
      expect(screen.getByTestId(offer)).toBeOnTheScreen();
      expect(phone.copies.size).toBe(0);
      expect([...phone.folder.keys()]).toEqual(['file']);
      await press('Cancel');
    }
  },
);

test('a restore shows both sides, waits for a yes, and keeps the calendar choices', async () => {
  const ofDevice = { calendarIds: ['mine'], calendarsChosen: true, calendarPrompted: true };
  const app = await launchInSettings({ data: { ...ONE_TASK.data, settings: ofDevice } });
  const before = await app.stored();
  const text = backupText(({ settings }) =>
    Object.assign(settings, { dayEndMin: 1020, calendarIds: ['theirs'] }),
  );

  await choose(text);
  expect(screen.getByText('It was saved on 3 January at 18:05.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tasks: 1 now, 16 in the backup')).toBeOnTheScreen();
  await press('Cancel');
  expect(await app.stored()).toEqual(before);

  await choose(text);
  await press('Replace my data');
  expect(toast()).toHaveTextContent(/Backup restored/);
  expect(screen.getByTestId('capacity-available')).toHaveTextContent('480');
  expect(await app.stored()).toEqual({
    ...SAVED_DATA,
    settings: { ...SAVED_DATA.settings, ...ofDevice, dayEndMin: 1020 },
  });
});

test('a restore cannot be left while it runs, and one that fails can be tried again', async () => {
  const app = await launchInSettings(ONE_TASK);
  const before = await app.stored();
  await choose(backupText());
  await app.db.script('PRAGMA query_only = ON');
  void takeTurn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await press('Replace my data');
  act(() => void dismissTopOverlay());
  await settle();
  expect(screen.getByRole('button', { name: 'Restoring…' })).toBeDisabled();

  await settle(1000);
  expect(toast()).toHaveTextContent(/Nothing was changed/);
  expect(await app.stored()).toEqual(before);

  await app.db.script('PRAGMA query_only = OFF');
  await press('Replace my data');
  expect(await app.stored()).toEqual(SAVED_DATA);
});

test('a refusal names its cause, row and field, and changes nothing', async () => {
  const app = await launchInSettings(ONE_TASK);
  const before = await app.stored();
  const cases = [
    [(file) => file.version++, /newer version of Daymason/],
    [(file) => delete file.format, 'The file is not a Daymason backup.'],
    [
      ({ tasks }) => Object.assign(tasks[2], { id: '$t(common.ok) {{app}}', estimateMin: 2 }),
      'In row 3 of “tasks”, “estimateMin” is missing or not valid.',
      'Enter whole minutes from 5 to 720.',
      'To find the row, search the file for “$t(common.ok) {{app}}”.',
    ],
    [({ areas }) => areas.pop(), /In row 3 of “projects”, “areaId” refers to something/],
    [({ tags }) => (tags[2].name = 'Focus'), /Row 3 of “tags” has the same “name” as row 2/],
  ];
  for (const [edit, ...messages] of cases) {
    await choose(backupText(edit));
    messages.forEach((message) => expect(screen.getByText(message)).toBeOnTheScreen());
    await press('Cancel');
  }
  resetPhone({ picks: 'a file that has gone' });
  await press(/^Restore from a backup/);
  expect(screen.getByText(/The file couldn't be read/)).toBeOnTheScreen();
  expect(await app.stored()).toEqual(before);
});
