import { services } from '@Stores/services';
import { screen, within } from '@testing-library/react-native';

import { launch, openTab, settle } from './launch';

export async function launchTimeline(options) {
  const app = await launch(options);
  await openTab('timeline');
  return app;
}

export const header = () => within(screen.getByTestId('timeline-header'));

export const expectText = (testID: string, text: string | RegExp) =>
  expect(screen.getByTestId(testID)).toHaveTextContent(text);

export const expectNowLineAt = (time: string) =>
  expect(screen.getByTestId('now-line')).toHaveAccessibleName(`Now, ${time}`);

/** As "Lunch, 13:00–14:00". */
export const eventsDrawn = () =>
  screen
    .queryAllByTestId('event-block')
    .map(({ props }) => props['aria-label'].replace(', Calendar event', ''));

/** Runs `meanwhile` with the calendar's events held back, and then lets them through. */
export async function whileCalendarIsSlow(meanwhile: () => Promise<void>) {
  const { calendar } = services();
  const { events } = calendar;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  calendar.events = (...asked) => released.then(() => events(...asked));
  await meanwhile().finally(release);
  await settle();
  await settle();
}
