import { screen } from '@testing-library/react-native';

import { launch, openTab } from '../support/launch';
import { TODAY } from '../support/moment';
import { fingerFrom } from '../support/timelineFinger';

jest.mock('react-native-reanimated', () =>
  require('../support/timelineLayout').measuringReanimated(),
);

test('acceptance check 4: a tray task dragged to 10:07 is 10:00–10:45, also after a restart', async () => {
  const app = await launch({
    data: { tasks: [{ id: 'a', title: 'Write report', estimateMin: 45, plannedDate: TODAY }] },
  });
  await openTab('timeline');

  const held = await fingerFrom('09:00').liftFromTray('a');
  await held.edgeTo('10:07');
  await held.drop();

  expect(screen.getByRole('button', { name: 'Write report, 10:00–10:45' })).toBeVisible();
  expect(screen.queryByTestId('tray-a')).toBeNull();

  await app.restart();
  await openTab('timeline');
  expect(screen.getByRole('button', { name: 'Write report, 10:00–10:45' })).toBeVisible();
  expect((await app.stored()).tasks).toMatchObject([{ startMin: 600, estimateMin: 45 }]);
});
