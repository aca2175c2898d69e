import { screen } from '@testing-library/react-native';

import { FOUR_DAYS_RUNNING } from '../support/habits';
import { launch, openTab, press } from '../support/launch';

test('acceptance check 8: a daily streak reads 4, and 5 once today is checked', async () => {
  const app = await launch({ data: FOUR_DAYS_RUNNING });
  await openTab('habits');
  expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('4');

  await press('Check Walk for today', 'checkbox');
  expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('5');

  await app.restart();
  await openTab('habits');
  expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('5');
  expect(screen.getByTestId('habit-best-walk')).toHaveTextContent('5');
});
