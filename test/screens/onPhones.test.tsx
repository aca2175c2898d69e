import { AboveKeyboard } from '@Components/Layout/AboveKeyboard.android';
import { updateSettings } from '@Stores/settingsActions';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard, processColor, StyleSheet } from 'react-native';

import { openEditor } from '../support/editorScreen';
import { launch, press, type } from '../support/launch';

// Each test holds the app to something that native code does, and a browser does not.

const changeWindow = (changed: object) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...changed } }));

test('no text has the colour 0, which Android draws black', async () => {
  await launch();
  fireEvent(screen.getByTestId('capacity-remaining'), 'layout', {
    nativeEvent: { layout: { height: 38 } },
  });
  const colors = screen.root
    .findAll(({ type: kind }) => kind === 'Text')
    .map(({ props }) => processColor(StyleSheet.flatten(props.style)?.color));
  expect(colors).toContain(processColor('#FFFFFF00'));
  expect(colors).not.toContain(0);
});

test('the capacity bar is drawn afresh at a new width, since Android keeps the old', async () => {
  await launch({ data: { tasks: [{ plannedDate: '2027-01-07' }] } });
  const upright = screen.getByTestId('capacity-fill');
  changeWindow({ width: 600 });
  expect(screen.getByTestId('capacity-fill') === upright).toBe(false);
});

describe('a phone puts the default back in a field whose text changes its look', () => {
  test.each([
    ['theme', () => act(() => updateSettings({ appearance: 'dark' }))],
    ['text size', () => changeWindow({ fontScale: 1.5 })],
  ])('so the default is the typed text after a new %s, and not before', async (_, restyle) => {
    await openEditor({ notes: 'Stamps' });
    await type('Notes', 'Stamps and string');
    expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'Stamps');
    await restyle();
    expect(screen.getByLabelText('Notes')).toHaveProp('defaultValue', 'Stamps and string');
  });

  test('so a typed estimate is the default once a project gives it another colour', async () => {
    await launch({ data: { projects: [{ id: 'Garden', color: '#22C842' }] } });
    await press('New task');
    await press('Other', 'radio');
    await type('Estimate in minutes', '50');
    await press(/^Project/);
    await press('Garden', 'radio');
    expect(screen.getByLabelText('Estimate in minutes')).toHaveProp('defaultValue', '50');
  });
});

test('on Android, a page that opens under the keyboard makes room for it', () => {
  expect(Keyboard.isVisible()).toBe(false);
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });
  render(<AboveKeyboard />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 844 } } });
  expect(screen.root).toHaveStyle({ paddingBottom: 344 });

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
