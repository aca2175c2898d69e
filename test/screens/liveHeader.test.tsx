import { fireEvent, screen } from '@testing-library/react-native';

import { meeting, planned } from '../support/arranging';
import { press, settle } from '../support/launch';
import { expectText, header, launchTimeline } from '../support/liveScreen';
import { TODAY } from '../support/moment';

const open = (time, tasks, events = []) =>
  launchTimeline({
    now: `${TODAY}T${time}:00Z`,
    calendar: { permission: 'granted', events },
    data: { tasks },
  });

const expectLines = (...lines) =>
  lines.forEach((line) => expect(header().getByText(line)).toBeOnTheScreen());

describe('in progress', () => {
  test('lists every open task that is under way, with its progress', async () => {
    await open('11:20', [
      planned('Ended', 20, '11:00'),
      planned('Post', 90, '10:30'),
      { ...planned('Markup', 30, '11:20'), title: '<big>{{minutes}}</big> & $t(common.ok)' },
      { ...planned('Finished', 60, '11:00'), status: 'done' },
      planned('Later', 30, '11:21'),
    ]);
    expect(header().getAllByText(/^In progress/)).toHaveLength(2);
    expectLines(
      'In progress: Post',
      'In progress: <big>{{minutes}}</big> & $t(common.ok)',
      '6 h 40 m left in day',
    );
    const [post, markup] = header().getAllByRole('progressbar');
    expect(post).toHaveAccessibilityValue({ now: 50, max: 90 });
    expect(markup).toHaveAccessibilityValue({ now: 0, max: 30 });
  });

  test('Done completes the task, and the header names what is next', async () => {
    const app = await open('11:20', [planned('Post', 90, '10:30'), planned('Call', 30, '12:00')]);
    await press('Done with Post');
    expect((await app.stored()).tasks).toContainEqual(
      expect.objectContaining({ id: 'Post', status: 'done' }),
    );
    expectLines('Next at 12:00: Call');
    await press('Undo');
    expectLines('In progress: Post');
  });

  test('each tap on +15 counts, up to midnight', async () => {
    const app = await open('23:10', [planned('Pack', 20, '23:00')]);
    const more = () => screen.getByRole('button', { name: '+15 min for Pack' });
    fireEvent.press(more());
    await press('+15 min for Pack');
    expect((await app.stored()).tasks).toMatchObject([{ estimateMin: 50 }]);
    await press('+15 min for Pack');
    expect((await app.stored()).tasks).toMatchObject([{ estimateMin: 60 }]);
    expect(more()).toBeDisabled();
    expectLines('In progress: Pack', 'Day over');
  });
});

test('the header follows the day from the next meeting to its end', async () => {
  const app = await open('12:00', [planned('Post', 30)], [meeting('Review', '13:00', '14:00')]);
  expectLines('Next at 13:00: Review', '6 h 0 m left in day');

  await app.foreground(`${TODAY}T17:59:50Z`);
  expectLines('1 task still needs a time', '0 h 1 m left in day');
  await settle(10_000);
  expectLines('0 of 1 task done', 'Day over');

  await press('Move to tomorrow');
  expect((await app.stored()).tasks).toMatchObject([{ plannedDate: '2027-01-08' }]);
  expectLines('No tasks planned');
});

test('other days have no countdown, now line, progress or replan', async () => {
  const on = (plannedDate) => ({
    ...planned(plannedDate, 90, '10:30'),
    title: 'Post',
    plannedDate,
  });
  await open('11:20', [on('2027-01-06'), on('2027-01-08')]);
  const expectNothingLive = () => {
    expect(screen.queryByText(/left in day|In progress/)).toBeNull();
    expect(screen.queryByTestId(/^(now-line|replan)$/)).toBeNull();
  };

  await press('Next day');
  expectLines('First at 10:30: Post', '1 task, 90 min planned');
  expectNothingLive();
  await press('Next day');
  expectLines('No tasks planned', 'Ready to plan');

  await press(/Go back to today/);
  await press('Previous day');
  expectLines('0 of 1 task done', 'Day over');
  expectNothingLive();
  await press('Move to today');
  await press('Next day');
  expect(screen.getByTestId('tray-2027-01-06')).toBeOnTheScreen();
});

test('the strip opens each all-day event, and shows an over-full day', async () => {
  const allDay = (title) => ({ ...meeting(title, '00:00', '23:59:59'), allDay: true });
  await open('11:20', [planned('Move house', 600)], ['Holiday', '', 'Birthday'].map(allDay));
  expectText('timeline-remaining', 'over by 60 min');
  expect(screen.getByRole('button', { name: 'Holiday, all day' })).toBeOnTheScreen();

  await press('+2 more all-day events');
  expect(screen.getByRole('button', { name: 'Untitled event' })).toBeOnTheScreen();
  await press('Birthday');
  expect(screen.getByRole('heading', { name: 'Birthday' })).toBeOnTheScreen();
});
