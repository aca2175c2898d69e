import { CROWDED } from '../support/crowded';
import { PROJECT_OF_TWO } from '../support/projectOfTwo';
import { button, expect, openApp, openTab, test } from './support/app';
import { centreOf, pointerOn, POINTERS } from './support/pointer';
import { PHONE, TABLET } from './support/windows';

/** The ends of the test ids that start with `prefix`, from top to bottom. */
const idsOf = (scope, prefix: RegExp) =>
  scope
    .getByTestId(prefix)
    .evaluateAll(
      (elements, start) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.dataset.testid.replace(start, '')),
      prefix,
    );

async function expectOrder(page, table: string, ids: string[], from = 0) {
  await expect(page.getByTestId('carried')).toBeHidden();
  const order = () => idsOf(page.getByTestId(`reorder-${table}`), /^group-(?!menu)/);
  await expect.poll(async () => (await order()).slice(from, from + ids.length)).toEqual(ids);
}

async function openOrganize(page, scenario = CROWDED) {
  await openApp(page, scenario);
  await openTab(page, 'organize');
}

test('acceptance check 11: the tasks of a deleted project appear under Inbox', async ({ page }) => {
  await openOrganize(page, PROJECT_OF_TWO);
  await button(page, 'More for Website').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByRole('dialog')).toContainText('Its 2 tasks');
  await button(page, 'Delete').tap();
  await openTab(page, 'backlog');
  const rows = () => idsOf(page, /^backlog-(group|task)-/);
  await expect.poll(rows).toEqual(['inbox', 'Draft', 'Publish', 'Errands', 'Shop']);

  await page.reload();
  await openTab(page, 'backlog');
  await page.getByRole('checkbox', { name: 'urgent', exact: true }).tap();
  await expect.poll(rows).toEqual(['inbox', 'Draft', 'Publish']);
});

for (const kind of POINTERS) {
  test(`a handle drags a tall row past short ones by ${kind}`, async ({ page }) => {
    await openOrganize(page);
    await page.getByTestId('section-projects').tap();
    const pointer = await pointerOn(page, kind);
    const target = await centreOf(page.getByTestId('handle-project1'));
    const { y, height } = await page.getByTestId('handle-long').boundingBox();
    await pointer.down({ x: target.x, y: y + height - 28 });
    await pointer.moveTo(target);
    await expect(page.getByTestId('carried')).toContainText('Renovation');
    await pointer.up();
    const order = ['markup', 'project0', 'project1', 'long', 'project2'];
    await expectOrder(page, 'projects', order);
    await expect(page.getByRole('dialog')).toBeHidden();

    // Writes queue, so the order is stored by the time a later one is confirmed.
    await button(page, 'More for Project 3').tap();
    await button(page, 'Archive').tap();
    await expect(page.getByTestId('toast')).toContainText('Project archived');
    await page.reload();
    await openTab(page, 'organize');
    await expectOrder(page, 'projects', order);
  });

  test(`a held tile moves across both columns by ${kind}, and is not opened`, async ({ page }) => {
    await openOrganize(page);
    const pointer = await pointerOn(page, kind);
    const target = await centreOf(page.getByTestId('group-area0'));
    await pointer.down(await centreOf(page.getByTestId('group-area1')));
    await expect(page.getByTestId('carried')).toContainText('Area 1');
    await pointer.moveTo(target);
    await pointer.up();
    await expectOrder(page, 'areas', ['area', 'area1', 'area0', 'area2', 'area3']);
    await expect(page.getByTestId('tab-organize')).toHaveAttribute('aria-selected', 'true');
    await page.getByTestId('group-area')[kind === 'touch' ? 'tap' : 'click']();
    await expect(page.getByTestId('backlog-task-long')).toBeVisible();
  });

  test(`a row at the edge scrolls to the end of forty by ${kind}`, async ({ page }) => {
    await openOrganize(page);
    await page.getByTestId('section-projects').tap();
    const pointer = await pointerOn(page, kind);
    const start = await centreOf(page.getByTestId('handle-project0'));
    await pointer.down(start);
    await pointer.moveTo({ x: start.x, y: PHONE.height - 80 });
    await expect(page.getByTestId('group-project37')).toBeInViewport({ ratio: 1 });
    // The carried row and the gap that is kept for it.
    const lastTwo = async () => (await idsOf(page, /^group-(?!menu)/)).slice(-2);
    await expect.poll(lastTwo).toEqual(['project0', 'project0']);
    await pointer.up();
    await expectOrder(page, 'projects', ['project37', 'project0'], 38);
  });
}

test('a click that is slow enough to lift a row still opens it', async ({ page }) => {
  await openOrganize(page, PROJECT_OF_TWO);
  await page.getByTestId('group-Errands').hover();
  await page.mouse.down();
  await expect(page.getByTestId('carried')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId('backlog-task-Shop')).toBeVisible();
});

test('a swipe across the rows scrolls, and moves none', async ({ page }) => {
  await openOrganize(page);
  await page.getByTestId('section-tags').tap();
  const finger = await pointerOn(page, 'touch');
  const start = await centreOf(page.getByTestId('group-tag8'));
  // However slow the machine, the finger must not rest long enough to lift the row.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 30_000));
  await finger.down(start);
  await finger.moveTo({ x: start.x, y: start.y - 400 });
  await finger.up();
  await page.clock.resume();
  await expect(page.getByTestId('group-tag0')).not.toBeInViewport();
  await expectOrder(
    page,
    'tags',
    CROWDED.data.tags.map(({ id }) => id),
  );
});

test('on a tablet, tags stand beside the rest, and arrow keys move one', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await openOrganize(page);
  await expect(page.getByTestId('group-area')).toBeInViewport();
  await expect(page.getByTestId('group-tag0')).toBeInViewport();
  await button(page, 'Reorder tag 1').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectOrder(page, 'tags', ['tag0', 'tag2', 'tag3', 'tag1']);
  await expect(button(page, 'Reorder tag 1')).toBeFocused();
});
