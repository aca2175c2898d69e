import { meeting } from '../../support/arranging';
import { TODAY } from '../../support/moment';
import { SAMPLE, type Scene } from './scene';

const at = (time: string) => ({ ...SAMPLE, now: `${TODAY}T${time}:00Z` });

const withCalendar = (changed) => ({ ...SAMPLE, calendar: { ...SAMPLE.calendar, ...changed } });

const allAtOnce = SAMPLE.data.tasks.map((task) =>
  task.plannedDate === TODAY && !task.status ? { ...task, startMin: 675 } : task,
);

const allDayEvents = ['School holidays in the whole region', 'Team outing', 'Bins'].map(
  (title) => ({ ...meeting(title, '00:00', '23:59:59'), allDay: true }),
);

const scenes: Scene[] = [
  { name: 'live-in-progress' },
  {
    name: 'live-five-at-once',
    scenario: { ...SAMPLE, data: { ...SAMPLE.data, tasks: allAtOnce } },
  },
  { name: 'live-next', scenario: at('10:10') },
  { name: 'live-late', scenario: at('12:20') },
  { name: 'live-replanned', scenario: at('16:10'), steps: ['replan'] },
  { name: 'live-fitted', scenario: at('17:10'), steps: ['fit-gaps'] },
  { name: 'live-day-over', scenario: at('21:00') },
  { name: 'live-past-day', steps: ['previous-day', 'previous-day'] },
  { name: 'live-day-ahead', steps: ['next-day'] },
  { name: 'live-menu', steps: ['timeline-menu'] },
  { name: 'live-calendar-banner', scenario: withCalendar({ permission: 'undetermined' }) },
  { name: 'live-calendar-denied', scenario: withCalendar({ permission: 'denied' }) },
  { name: 'live-calendar-failed', scenario: withCalendar({ fails: true }) },
  { name: 'live-all-day', scenario: withCalendar({ events: allDayEvents }) },
  {
    name: 'live-all-day-list',
    scenario: withCalendar({ events: allDayEvents }),
    steps: ['all-day-more'],
  },
];

export const liveScenes = scenes.map(({ steps = [], ...scene }) => ({
  ...scene,
  steps: ['tab-timeline', ...steps],
}));
