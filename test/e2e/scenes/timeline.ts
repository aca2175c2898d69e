import { TODAY } from '../../support/moment';
import { centreOf } from '../support/pointer';
import { grab, openedAtNow, scrollToTime, tapTime } from '../support/timeline';
import { SAMPLE, type Scene } from './scene';

const OPEN = ['tab-timeline', openedAtNow];

const block = (title, startMin, estimateMin, projectId = null) => ({
  title,
  plannedDate: TODAY,
  startMin,
  estimateMin,
  projectId,
});

const withTasks = (...tasks) => ({
  calendar: { permission: 'granted' as const },
  data: { ...SAMPLE.data, tasks },
});

const CROWDED = withTasks(
  block('Call the bank', 570, 15, 'errands'),
  block('Water the plants', 585, 5),
  block('Read the brief', 600, 30, 'clients'),
  block('Check the analytics', 600, 20, 'website'),
  ...[
    'Plan the sprint',
    'Fix the footer',
    'Pay rent',
    'Book flights',
    'Sort mail',
    'Call bank',
  ].map((title, index) =>
    block(title, 645, 75 - index * 10, ['website', 'clients', 'errands'][index % 3]),
  ),
  block('Move the whole office across town', 720, 720, 'clients'),
);

export const timelineScenes: Scene[] = [
  { name: 'timeline-day', steps: OPEN },
  { name: 'timeline-empty', scenario: {}, steps: OPEN },
  {
    name: 'timeline-all-waiting',
    scenario: withTasks(block('Write launch post', null, 90, 'website')),
    steps: OPEN,
  },
  { name: 'timeline-crowded', scenario: CROWDED, steps: OPEN },
  { name: 'timeline-evening', steps: [...OPEN, (page) => scrollToTime(page, '16:30')] },
  {
    name: 'timeline-dragging',
    steps: [
      ...OPEN,
      async (page) => {
        const held = await grab(page, 'touch', 'tray-pricing');
        await held.moveTo(await centreOf(page.getByTestId('timeline-viewport')));
      },
    ],
  },
  {
    name: 'timeline-over-tray',
    steps: [
      ...OPEN,
      async (page) => {
        const held = await grab(page, 'touch', 'block-post');
        await held.moveTo(await centreOf(page.getByTestId('timeline-tray')));
      },
    ],
  },
  { name: 'timeline-tray-menu', steps: [...OPEN, 'tray-pricing'] },
  { name: 'timeline-choose-time', steps: [...OPEN, 'tray-pricing', 'choose-time'] },
  { name: 'timeline-slot', steps: [...OPEN, 'add-at-time', 'picker-ok'] },
  { name: 'timeline-slot-empty', scenario: {}, steps: [...OPEN, (page) => tapTime(page, '11:20')] },
  { name: 'timeline-event', steps: [...OPEN, 'event-block'] },
];
