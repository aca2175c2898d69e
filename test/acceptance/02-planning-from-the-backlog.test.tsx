import { launch } from '../support/launch';
import { THREE_TASKS } from '../support/threeTasks';
import { addFromBacklog, barIsAmber, figuresOf, titlesInPlan } from '../support/todayScreen';

test('acceptance check 2: three tasks added to today leave 300 of 480 minutes', async () => {
  const app = await launch(THREE_TASKS);
  expect(figuresOf()).toEqual(['480', '0', '480']);

  await addFromBacklog('Short', 'Medium', 'Long');
  expect(figuresOf()).toEqual(['480', '180', '300']);
  expect(barIsAmber()).toBe(false);

  await app.restart();
  expect(figuresOf()).toEqual(['480', '180', '300']);
  expect(titlesInPlan()).toEqual(['Short', 'Medium', 'Long']);
});
