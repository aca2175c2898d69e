import { PALETTES } from '@Constants/Palette';
import { screen } from '@testing-library/react-native';

import { meeting } from '../support/arranging';
import { openTab } from '../support/launch';
import { eventsDrawn, expectText, launchTimeline } from '../support/liveScreen';

test('acceptance check 6: an event is a grey read-only block, and takes 60 minutes', async () => {
  await launchTimeline({
    calendar: { permission: 'granted', events: [meeting('Review', '13:00', '14:00')] },
  });

  expect(eventsDrawn()).toEqual(['Review, 13:00–14:00']);
  const block = screen.getByTestId('event-block');
  expect(block).toHaveStyle({ backgroundColor: PALETTES.light.event });
  expect(block.props.accessibilityActions).toMatchObject([{ name: 'activate' }]);
  expect(screen.queryByTestId(/^resize-/)).toBeNull();
  expectText('timeline-remaining', '480 min remaining');

  await openTab('today');
  expectText('capacity-available', '480');
});
