import { screen } from '@testing-library/react-native';

import { sampleDay } from '../../dev/sampleDay';
import { launch, press } from '../support/launch';
import { TODAY } from '../support/moment';

test('a completed task leaves the planned minutes, also after a restart', async () => {
  const app = await launch(sampleDay(TODAY));
  expect(screen.getByTestId('capacity-planned')).toHaveTextContent('240');
  await press('Complete Write launch post', 'checkbox');
  expect(screen.getByTestId('capacity-planned')).toHaveTextContent('150');
  await app.restart();
  expect(screen.getByTestId('capacity-planned')).toHaveTextContent('150');
});
