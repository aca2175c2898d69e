import { fireEvent, screen } from '@testing-library/react-native';

import { meeting, planned } from '../support/arranging';
import { press, settle } from '../support/launch';
import { eventsDrawn, launchTimeline } from '../support/liveScreen';

test('acceptance check 7: without access, blocks work and a note links to settings', async () => {
  const app = await launchTimeline({
    calendar: { permission: 'denied', events: [meeting('Review', '13:00', '14:00')] },
    data: { tasks: [planned('Draft', 30, '13:00')] },
  });
  expect(eventsDrawn()).toEqual([]);

  const later = { nativeEvent: { actionName: 'later' } };
  fireEvent(screen.getByTestId('block-Draft'), 'accessibilityAction', later);
  await settle();
  expect((await app.stored()).tasks).toMatchObject([{ startMin: 795 }]);

  expect(screen.getByText('Calendar access is off')).toBeVisible();
  await press('Open settings');
  expect(app.calendar.settingsOpened).toBe(1);
});
