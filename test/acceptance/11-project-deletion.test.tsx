import { screen } from '@testing-library/react-native';

import { launch, openTab } from '../support/launch';
import { backlogRows, deleteInOrganize } from '../support/organizeScreen';
import { PROJECT_OF_TWO } from '../support/projectOfTwo';

test('acceptance check 11: the tasks of a deleted project appear under Inbox', async () => {
  await launch(PROJECT_OF_TWO);
  await deleteInOrganize('Website');
  expect(screen.queryByTestId('group-Website')).toBeNull();
  await openTab('backlog');
  expect(backlogRows()).toEqual([
    'group-inbox',
    'task-Draft',
    'task-Publish',
    'group-Errands',
    'task-Shop',
  ]);
});
