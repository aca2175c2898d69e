import { fitDay } from '@Stores/arrangeActions';
import { selectDay } from '@Stores/dayStore';
import { services } from '@Stores/services';
import { act, screen } from '@testing-library/react-native';

import { meeting, planned, startsOf } from '../support/arranging';
import { minuteOf } from '../support/clockTime';
import { press, pressOn, settle } from '../support/launch';
import { expectText, header, launchTimeline, whileCalendarIsSlow } from '../support/liveScreen';
import { TODAY } from '../support/moment';

async function open(time, tasks, events = []) {
  const app = await launchTimeline({
    now: `${TODAY}T${time}:00Z`,
    calendar: { permission: 'granted', events },
    data: { tasks },
  });
  return { ...app, starts: async () => startsOf((await app.stored()).tasks) };
}

const expectToast = (...sentences) =>
  sentences.forEach((sentence) =>
    expect(screen.getByTestId('toast')).toHaveTextContent(sentence, { exact: false }),
  );

async function choose(option: RegExp) {
  await press('More for this day');
  await press(option);
}

describe('Fit into gaps', () => {
  test('fills the day from now on, says what did not fit and why, and survives a double tap', async () => {
    const app = await open(
      '11:20',
      [planned('Report', 240), planned('Mail', 30), planned('Post', 60)],
      [meeting('Workshop', '12:30', '16:45')],
    );
    const before = await app.stored();
    await press('Fit into gaps');
    await press('Fit into gaps');
    expect(await app.starts()).toEqual({
      Report: null,
      Mail: minuteOf('11:30'),
      Post: minuteOf('16:45'),
    });
    expectToast(
      '2 tasks fitted into gaps',
      '“Report” (240 min) is left in the tray.',
      'The longest gap left is 30 min.',
    );
    await press('Undo');
    expect(await app.stored()).toEqual(before);
  });

  test("gives tomorrow's task 17:00 when one block lies inside another", async () => {
    const tasks = [
      planned('Long', 480, '09:00'),
      planned('Inner', 60, '15:00'),
      planned('Post', 60),
    ];
    const app = await open(
      '17:30',
      tasks.map((task) => ({ ...task, plannedDate: '2027-01-08' })),
    );
    await press('Next day');
    await choose(/^Fit into gaps/);
    expect(await app.starts()).toEqual({ Long: 540, Inner: 900, Post: minuteOf('17:00') });
  });

  test.each([
    ['11:20', TODAY, 'No gap is left in your working hours.'],
    ['18:00', TODAY, "This day's working hours are over."],
    ['08:00', '2027-01-06', "This day's working hours are over."],
  ])('at %s places nothing on %s, and says: %s', async (time, plannedDate, reason) => {
    const tasks = [planned('Mail', 30), planned('Post', 60)].map((task) => ({
      ...task,
      plannedDate,
    }));
    const app = await open(time, tasks, [meeting('Fair', '11:00', '18:00')]);
    if (plannedDate !== TODAY) await press('Previous day');
    await press('Fit into gaps');
    expect(await app.starts()).toEqual({ Mail: null, Post: null });
    expectToast('Nothing could be placed', '2 tasks (90 min) are left in the tray.', reason);
    expect(screen.queryByTestId('undo')).toBeNull();
  });

  test('says so when the calendar could not be read', async () => {
    const app = await open('11:20', [planned('Mail', 30)]);
    app.calendar.fails = true;
    await app.foreground();
    await press('Fit into gaps');
    expectToast('1 task fitted into a gap', 'Calendar events not counted');
  });

  test('leaves the tray as it was when the write fails', async () => {
    await open('11:20', [planned('Mail', 30)]);
    jest.spyOn(services().repository, 'commit').mockRejectedValueOnce(new Error('Disk full'));
    await press('Fit into gaps');
    expectToast("Couldn't save that");
    expect(screen.getByTestId('tray-Mail')).toBeOnTheScreen();
  });
});

describe('a day whose events are not known yet', () => {
  const FAR_DAY = '2027-06-01';
  const openWithFarDay = () =>
    open(
      '11:20',
      [{ ...planned('Post', 60), plannedDate: FAR_DAY }],
      [meeting('Retreat', '09:00', '15:00', FAR_DAY)],
    );

  test('is arranged only once they have come', async () => {
    const app = await openWithFarDay();
    await whileCalendarIsSlow(async () => {
      act(() => selectDay(FAR_DAY));
      await settle();
      expect(screen.getByTestId('fit-gaps')).toBeDisabled();
      await choose(/^Fit into gaps/);
      expect(await app.starts()).toEqual({ Post: null });
    });
    expect(await app.starts()).toEqual({ Post: minuteOf('15:00') });
  });

  test('is left alone when they are not on their way', async () => {
    const app = await openWithFarDay();
    await act(() => fitDay(FAR_DAY, jest.fn()));
    expect(await app.starts()).toEqual({ Post: null });
    expectToast('Still reading your calendar');
  });

  test('is replanned around a meeting that was added while the app was away', async () => {
    const app = await open(
      '11:20',
      [planned('Post', 30, '09:00')],
      [meeting('Tea', '16:00', '16:30')],
    );
    app.calendar.events.push(meeting('Urgent', '11:30', '12:30'));
    await whileCalendarIsSlow(async () => {
      await app.foreground();
      await press('Replan from now');
    });
    expect(await app.starts()).toEqual({ Post: minuteOf('12:30') });
  });
});

describe('Replan from now', () => {
  test('moves a late afternoon from the menu, and can be undone', async () => {
    const app = await open(
      '13:10',
      [
        planned('D', 45, '12:30'),
        planned('E', 45, '13:15'),
        planned('F', 60, '14:30'),
        planned('G', 30, '15:30'),
        planned('H', 45, '17:00'),
      ],
      [meeting('Call', '14:00', '14:30'), meeting('Review', '16:00', '17:00')],
    );
    const before = await app.stored();
    await press('More for this day');
    await pressOn(screen.getByTestId('replan'));
    expect(await app.starts()).toEqual({ D: 795, E: 870, F: 1020, G: 930, H: null });
    expect(screen.getByTestId('tray-H')).toBeOnTheScreen();
    expectToast(
      '3 blocks moved',
      '“H” (45 min) is left in the tray.',
      'No later gap today is long enough.',
    );
    await press('Undo');
    expect(await app.stored()).toEqual(before);
  });

  test("is offered in the header from the minute that an open block's time has passed", async () => {
    const app = await open('11:29', [
      { ...planned('Mail', 30, '09:00'), status: 'done' },
      planned('Post', 30, '11:00'),
    ]);
    const offers = () => screen.queryAllByTestId('replan', { includeHiddenElements: true });
    expect(offers()).toHaveLength(0);
    await settle(60_000);
    expect(header().getByText('1 task is late')).toBeOnTheScreen();

    await press('More for this day');
    expect(offers()).toHaveLength(1);
    await press(/^Replan from now/);
    expect(await app.starts()).toEqual({ Mail: 540, Post: minuteOf('11:30') });
    expect(offers()).toHaveLength(0);

    await choose(/^Replan from now/);
    expectText('toast', /Nothing to move/);
  });
});
