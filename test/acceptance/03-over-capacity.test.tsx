import { launch } from '../support/launch';
import { THREE_PLANNED } from '../support/threeTasks';
import { addFromBacklog, barIsAmber, figuresOf } from '../support/todayScreen';

test('acceptance check 3: 400 more minutes turn the bar amber, over by 100', async () => {
  await launch(THREE_PLANNED);
  expect(barIsAmber()).toBe(false);

  await addFromBacklog('Huge');
  expect(figuresOf()).toEqual(['480', '580', 'over by 100 min']);
  expect(barIsAmber()).toBe(true);
});
