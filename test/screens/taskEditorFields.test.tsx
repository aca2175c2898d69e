import { fireEvent, screen } from '@testing-library/react-native';

import { CROWDED } from '../support/crowded';
import { device, travelTo, ZONES } from '../support/device';
import { openEditor } from '../support/editorScreen';
import { launch, openTab, press, pressOn, type } from '../support/launch';
import { TODAY } from '../support/moment';

/** Turns the iOS picker that is open, which reports an instant. */
async function turnPickerTo(instant) {
  const nativeEvent = { timestamp: new Date(instant).getTime() };
  fireEvent(screen.getByTestId('system-picker'), 'change', { nativeEvent });
  await press('OK');
}

async function startAt(time) {
  await press(/^Start time,/);
  await turnPickerTo(`2000-01-15T${time}Z`);
}

async function expectRefusal(app, message) {
  const before = await app.tasks();
  await press('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await app.tasks()).toEqual(before);
}

describe('text', () => {
  test('it is counted in code points, and never cut', async () => {
    const app = await openEditor();
    await type('Title', ' \0 ');
    await expectRefusal(app, "This can't be empty.");
    await type('Title', '🧱'.repeat(201));
    await expectRefusal(app, 'Use 200 characters or fewer.');
    await type('Title', '🧱'.repeat(200));
    await type('Notes', '🧱'.repeat(20_001));
    await expectRefusal(app, /^Use 20,?000 characters or fewer/);
    await type('Notes', '🧱'.repeat(20_000));
    await press('Save');
    expect(await app.tasks()).toMatchObject([
      { title: '🧱'.repeat(200), notes: '🧱'.repeat(20_000) },
    ]);
  });

  test('it is trimmed, composed and free of NUL, and only notes keep their lines', async () => {
    const app = await openEditor();
    await type('Title', '  Vie\u0323\u0302c\0\r\n<b>"x"</b> ');
    await type('Notes', '\none\0\ntwo\n');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ title: 'Vi\u1ec7c <b>"x"</b>', notes: 'one\ntwo' }]);
  });
});

describe('the estimate', () => {
  test('anything but whole minutes from 5 to 720 is an inline error', async () => {
    const app = await openEditor({});
    await press('Other', 'radio');
    for (const typed of ['', '7.5', '1e2', '30x', '-30', '4', '721']) {
      await type('Estimate in minutes', typed);
      await expectRefusal(app, 'Enter whole minutes from 5 to 720.');
    }
    await press('60 min', 'radio');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ estimateMin: 60 }]);
  });

  test.each([
    [' 30 ', 30],
    ['３０', 30],
    ['5', 5],
    ['720', 720],
  ])('"%s" is %d', async (typed, estimateMin) => {
    const app = await openEditor({ estimateMin: 37 });
    await press('Other: 37 min', 'radio');
    await type('Estimate in minutes', typed);
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ estimateMin }]);
  });
});

describe('the day and the time', () => {
  test('23:30 with 45 minutes is an inline error, and with 30 it ends at midnight', async () => {
    const app = await openEditor({ estimateMin: 45 });
    await startAt('23:30');
    const message = 'This would end after midnight. Start by 23:15.';
    expect(screen.getByText(message)).toBeOnTheScreen();
    await expectRefusal(app, message);
    await press('30 min', 'radio');
    expect(screen.queryByText(message)).toBeNull();
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ startMin: 1410, estimateMin: 30 }]);
  });

  test('any minute up to 23:45 is a start', async () => {
    const app = await openEditor({ estimateMin: 5 });
    await startAt('23:46');
    await expectRefusal(app, "The day's last start is 23:45.");
    await startAt('23:45');
    expect(screen.getByText('Ends at 23:50')).toBeOnTheScreen();
    await startAt('10:07');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ startMin: 607 }]);
  });

  test('a start of 0 is midnight, and gives a task with no day today', async () => {
    const app = await openEditor({ plannedDate: null });
    await startAt('00:00');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ startMin: 0, plannedDate: TODAY }]);
    await press(/^Post,/);
    expect(screen.getByRole('button', { name: 'Start time, 00:00' })).toBeOnTheScreen();
  });

  test.each([
    ['Start time', TODAY],
    ['Planned date', null],
  ])('clearing "%s" leaves no time', async (label, plannedDate) => {
    const app = await openEditor({ startMin: 0 });
    await press(`Clear ${label}`);
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ startMin: null, plannedDate }]);
  });

  test.each(ZONES)('the iOS pickers give the day and time that they show in %s', async (zone) => {
    travelTo(zone);
    Object.assign(device, { locales: ['en-US'], uses24hourClock: false });
    const app = await openEditor({});
    await press(/^Planned date,/);
    const calendar = screen.getByTestId('system-picker').props;
    expect([calendar.timeZoneName, new Date(calendar.date).getDate()]).toEqual([undefined, 7]);
    await turnPickerTo('2027-03-28T12:00');
    await press(/^Start time,/);
    expect(screen.getByTestId('system-picker').props).toMatchObject({
      timeZoneName: 'UTC',
      locale: 'en-US@hours=h12',
    });
    // Berlin's clocks skip this minute on that day.
    await turnPickerTo('2000-01-15T02:30Z');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ plannedDate: '2027-03-28', startMin: 150 }]);
  });
});

test('of thirty tags, the first few show until all are asked for', async () => {
  await launch(CROWDED);
  await openTab('backlog');
  await pressOn(screen.getByTestId('backlog-add'));
  expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  await press('23 more tags');
  expect(screen.getAllByRole('checkbox')).toHaveLength(30);
});
