import { Root } from '@Routes/Root';
import { DATABASE_VERSION } from '@Storage/migrations';
import { useDataStore } from '@Stores/dataStore';
import { openOverlay } from '@Stores/overlayStore';
import { act, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { sampleDay } from '../../dev/sampleDay';
import { connectInMemory } from '../standIns/memoryConnection';
import { phone, resetPhone } from '../standIns/phoneFiles';
import { scenarioServices } from '../standIns/scenario';
import { launch, press, settle } from '../support/launch';
import { TODAY } from '../support/moment';

jest.mock('expo-file-system', () => require('../standIns/phoneFiles').fileSystem);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const expectHeading = (name: string) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
const expectPlanned = (minutes: string) =>
  expect(screen.getByTestId('capacity-planned')).toHaveTextContent(minutes);
const bytesOf = (db) => Buffer.from(db.raw.export());

async function restartOn(connect) {
  screen.unmount();
  SplashScreen.hide.mockClear();
  render(<Root services={scenarioServices({}, connect)} />);
  await settle();
}

let app;
beforeEach(async () => {
  app = await launch(sampleDay(TODAY));
});

test('a database that will not open gets Retry, as often as it takes', async () => {
  const connect = jest.fn().mockRejectedValue(new Error());
  await restartOn(connect);
  expect(SplashScreen.hide).toHaveBeenCalled();
  await press('Retry');
  expectHeading("Couldn't open your data");

  connect.mockResolvedValue(app.db);
  await press('Retry');
  expectPlanned('240');
});

test('a file that is not a database is not written to', async () => {
  const garbled = bytesOf(app.db).fill('?', 0, 100);
  const db = await connectInMemory(new Uint8Array(garbled));
  const script = jest.spyOn(db, 'script');
  await restartOn(async () => db);
  await press('Retry');
  expectHeading("Couldn't open your data");
  expect(script).not.toHaveBeenCalledWith(expect.stringMatching(/BEGIN|DROP|CREATE/));
});

test('a migration that fails halfway changes nothing, and runs on Retry', async () => {
  const db = await connectInMemory();
  await db.script('CREATE TABLE habits (inTheWay)');
  const before = bytesOf(db);
  await restartOn(async () => db);
  expectHeading("Couldn't open your data");
  expect(bytesOf(db).equals(before)).toBe(true);

  await db.script('DROP TABLE habits');
  await press('Retry');
  expectPlanned('0');
});

test('a database from a newer version is not touched', async () => {
  await app.db.script(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  const before = bytesOf(app.db);
  await app.restart();
  await press('Retry');
  expectHeading('Daymason needs an update');
  expect(bytesOf(app.db).equals(before)).toBe(true);
});

function Broken() {
  throw new Error('Broken on purpose');
}

test.each([
  ['screen', () => useDataStore.setState({ tasks: null })],
  ['sheet', () => openOverlay(<Broken />)],
])('a %s that throws gets a way back in, and a way to get the data out', async (_, breakIt) => {
  // React logs what a boundary catches.
  console.error.mockImplementation(() => undefined);
  act(breakIt);
  expectHeading('Something went wrong');

  resetPhone();
  await press('Save a backup');
  expect(Buffer.from(...phone.folder.values()).toString()).toContain('Write launch post');

  await press('Retry');
  expectPlanned('240');
});
