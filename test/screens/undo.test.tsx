import { fireEvent, screen } from '@testing-library/react-native';

import { sampleDay } from '../../dev/sampleDay';
import { launch, openTab, press, pressOn, settle } from '../support/launch';
import { TODAY } from '../support/moment';
import { chooseInMenu, figuresOf, titlesInPlan } from '../support/todayScreen';

async function actOnBlock(actionName) {
  fireEvent(screen.getByTestId('block-invoice'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await settle();
}

async function deleteInEditor() {
  await press(/^Write launch post,/);
  await press('Delete task');
  await pressOn(screen.getByTestId('confirm-agree'));
}

test.each([
  ['completing', 'today', () => press('Complete Write launch post', 'checkbox')],
  ['moving to tomorrow', 'today', () => chooseInMenu('Write launch post', 'Move to tomorrow')],
  ['unplanning', 'today', () => chooseInMenu('Sketch pricing page', 'Remove from plan')],
  ['carrying over', 'today', () => press('Move to today')],
  ['deleting', 'today', deleteInEditor],
  ['moving a block', 'timeline', () => actOnBlock('later')],
  ['resizing a block', 'timeline', () => actOnBlock('longer')],
  ['fitting into gaps', 'timeline', () => press('Fit into gaps')],
  ['replanning', 'timeline', () => press(/Replan from now/)],
])('Undo in the toast takes back %s', async (_, tab, act) => {
  // The launch post is late by now, so the Timeline offers to replan.
  const app = await launch({ ...sampleDay(TODAY), now: `${TODAY}T12:10:00Z` });
  const stored = await app.stored();
  const shown = [figuresOf(), titlesInPlan()];

  await openTab(tab);
  await act();
  expect(await app.stored()).not.toEqual(stored);

  await press('Undo');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Undone/);
  expect(await app.stored()).toEqual({ ...stored, tasks: expect.arrayContaining(stored.tasks) });
  await openTab('today');
  expect([figuresOf(), titlesInPlan()]).toEqual(shown);
});
