import { format } from 'node:util';

import fc from 'fast-check';

import { resetDevice, travelTo } from './device';

jest.mock('expo-localization', () => require('./device').localization);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: () => null }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

fc.configureGlobal({ seed: 20270107 });

let consoleErrors = [];

beforeEach(() => {
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => consoleErrors.push(format(...parts)));
});

afterEach(() => {
  resetDevice();
  travelTo('UTC');
  expect(consoleErrors).toEqual([]);
});
