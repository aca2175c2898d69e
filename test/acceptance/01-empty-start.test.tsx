import { screen } from '@testing-library/react-native';

import { EMPTY_TABS } from '../support/emptyTabs';
import { launch, openTab } from '../support/launch';

test('acceptance check 1: every tab of a fresh install shows its empty state', async () => {
  const app = await launch();
  for (const [tab, title] of EMPTY_TABS) {
    await openTab(tab);
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
  const { settings, ...rows } = await app.stored();
  expect(Object.values(rows).flat()).toEqual([]);
});
