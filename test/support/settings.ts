import { screen } from '@testing-library/react-native';

import { launch, openTab, pressOn } from './launch';

export async function openSettings() {
  await openTab('organize');
  await pressOn(screen.getByTestId('open-settings'));
}

export async function launchInSettings(...options: Parameters<typeof launch>) {
  const app = await launch(...options);
  await openSettings();
  return app;
}
