import { PALETTES } from '@Constants/Palette';
import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { press } from './launch';

/** Available, planned and remaining, as a capacity card shows them. */
export const figuresOf = (card = 'capacity') =>
  ['available', 'planned', 'remaining'].map((figure) =>
    String(screen.getByTestId(`${card}-${figure}`).props.children),
  );

export const barIsAmber = () =>
  screen.getByTestId('capacity-fill').props.fill.payload === processColor(PALETTES.light.warning);

export const titlesInPlan = () =>
  screen
    .queryAllByLabelText(/^Complete /)
    .map((tile) => tile.props.accessibilityLabel.replace('Complete ', ''));

export async function addFromBacklog(...titles: string[]) {
  await press('Add from backlog');
  for (const title of titles) await press(new RegExp(`^${title},`), 'checkbox');
  await press(/^Add to plan/);
}

export async function chooseInMenu(title: string, option: string) {
  await press(`More for ${title}`);
  await press(option);
}
