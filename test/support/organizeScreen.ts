import { screen } from '@testing-library/react-native';

import { openTab, press } from './launch';

export async function deleteInOrganize(name: string) {
  await openTab('organize');
  await press(`More for ${name}`);
  await press('Delete');
  await press('Delete');
}

export const backlogRows = () =>
  screen
    .getAllByTestId(/^backlog-(group|task)-/)
    .map(({ props }) => props.testID.replace('backlog-', ''));
