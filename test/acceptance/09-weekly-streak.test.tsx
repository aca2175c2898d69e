import { screen } from '@testing-library/react-native';

import { TWO_WEEKS_MET } from '../support/habits';
import { launch, openTab } from '../support/launch';

test('acceptance check 9: a weekly streak reads 2 while this week is under target', async () => {
  await launch({ data: TWO_WEEKS_MET });
  await openTab('habits');
  expect(screen.getByTestId('habit-streak-walk')).toHaveTextContent('2');
  expect(screen.getByText('weeks')).toBeOnTheScreen();
  expect(screen.getByText('Best 2 weeks')).toBeOnTheScreen();
  expect(screen.getByText('1/3 this week')).toBeOnTheScreen();
});
