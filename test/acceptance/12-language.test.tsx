import { DURATION } from '@Constants/Layout';
import { useDataStore } from '@Stores/dataStore';
import { act, screen } from '@testing-library/react-native';

import { sampleDay } from '../../dev/sampleDay';
import { device } from '../support/device';
import { EMPTY_TABS, GERMAN_TABS } from '../support/emptyTabs';
import { launch, openTab, press, settle } from '../support/launch';
import { TODAY } from '../support/moment';
import { launchInSettings, openSettings } from '../support/settings';

async function chooseGerman() {
  await press(/^Language/);
  await press('Deutsch', 'radio');
  await settle(DURATION.change);
}

const wordsIn = (node) =>
  typeof node === 'string'
    ? node
    : [
        ...Object.entries(node.props).filter(([name]) => /(label|hint|Actions)$/i.test(name)),
        ...(node.children ?? []).flatMap(wordsIn),
      ];

/** All that the tabs show, and say to a screen reader. */
async function readTabs() {
  for (const [tab] of EMPTY_TABS) await openTab(tab);
  return wordsIn(screen.toJSON());
}

test('acceptance check 12: set to German, an English device restarts in German', async () => {
  device.locales = ['en-US'];
  const app = await launchInSettings();
  await chooseGerman();
  // Modules outlive a restart here, so they are made to forget what a real one would.
  act(() => useDataStore.setState(useDataStore.getInitialState()));
  expect(screen.getByRole('heading', { name: 'Settings', hidden: true })).toBeTruthy();
  await app.restart();

  expect(screen.getByText('Donnerstag, 7. Januar')).toBeOnTheScreen();
  for (const [tab, title] of GERMAN_TABS) {
    await press(tab, 'tab');
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

test('open tabs switch at once, to just what a restart would show', async () => {
  const app = await launch(sampleDay(TODAY));
  await readTabs();
  await openSettings();
  await chooseGerman();
  await press('Zurück');
  const switched = await readTabs();
  expect(switched).toEqual(
    expect.arrayContaining(['Verfügbar', 'Lücken füllen', 'Verpasst', 'Jeden Tag', 'Bereiche']),
  );

  await app.restart();
  expect(switched).toEqual(await readTabs());
});

test('the app follows the device until a language is chosen', async () => {
  device.locales = ['nl-NL', 'ja-JP'];
  const app = await launch();
  expect(screen.getByText('まだ計画がありません')).toBeOnTheScreen();

  device.locales = ['nl-NL'];
  await app.foreground();
  expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();

  await openSettings();
  await chooseGerman();
  device.locales = ['fr-FR'];
  await app.foreground();
  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();

  await press(/^Sprache/);
  await press('Gerätesprache (Français)', 'radio');
  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});
