import { Root } from '@Routes/Root';
import { readDataset } from '@Storage/reads';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { connectInMemory } from '../standIns/memoryConnection';
import { type Scenario, scenarioServices } from '../standIns/scenario';
import { NOW } from './moment';

interface LaunchOptions extends Scenario {
  now?: string;
  window?: { width: number; height: number };
}

/** Lets queued writes, effects and `ms` of timers run. */
export const settle = (ms = 20) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the real screens on an in-memory database and a fixed calendar. */
export async function launch({
  now = NOW,
  window = { width: 390, height: 844 },
  calendar = {},
  data,
}: LaunchOptions = {}) {
  const db = await connectInMemory();
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });

  const appStateListeners = new Set<(state: string) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const open = async () => {
    render(<Root services={scenarioServices({ calendar, data }, async () => db)} />);
    await settle();
    await settle();
  };
  await open();

  return {
    db,
    calendar,
    stored: () => readDataset(db),
    async restart() {
      screen.unmount();
      await open();
    },
    /** Brings the app back from the background, where no timer has run. */
    async foreground(at?: string) {
      if (at) jest.setSystemTime(new Date(at));
      act(() => appStateListeners.forEach((listener) => listener('active')));
      await settle();
    },
  };
}

export async function pressOn(element) {
  fireEvent.press(element);
  await settle();
  await settle();
}

export const press = (name: string | RegExp, role = 'button') =>
  pressOn(screen.getByRole(role, { name }));

export const openTab = (tab: string) => pressOn(screen.getByTestId(`tab-${tab}`));

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
