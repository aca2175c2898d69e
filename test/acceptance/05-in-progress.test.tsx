import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { planned } from '../support/arranging';
import { header, launchTimeline } from '../support/liveScreen';

const boxOf = (testID) => StyleSheet.flatten(screen.getByTestId(testID).props.style);

test('acceptance check 5: a task begun 10 minutes ago is in progress, under the now line', async () => {
  await launchTimeline({ data: { tasks: [planned('Draft', 30, '11:10')] } });

  expect(header().getByText('In progress: Draft')).toBeVisible();
  const [block, line] = [boxOf('block-Draft'), boxOf('now-line')];
  expect((line.top + line.height / 2 - block.top) / block.height).toBeCloseTo(10 / 30, 1);
});
