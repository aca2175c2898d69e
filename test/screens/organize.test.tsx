import { SWATCHES } from '@Constants/Palette';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CROWDED } from '../support/crowded';
import { launch, openTab, press, pressOn, settle, type } from '../support/launch';
import { backlogRows, deleteInOrganize } from '../support/organizeScreen';
import { PROJECT_OF_TWO } from '../support/projectOfTwo';

const LONG_DONE = { id: 'Old', projectId: 'Website', tagIds: ['urgent'], status: 'done' };
const WITH_HISTORY = {
  data: { ...PROJECT_OF_TWO.data, tasks: [...PROJECT_OF_TWO.data.tasks, LONG_DONE] },
};

async function openOrganize(scenario = PROJECT_OF_TWO) {
  const app = await launch(scenario);
  await openTab('organize');
  return app;
}

const linksOf = (table) =>
  within(screen.getByTestId(`reorder-${table}`)).getAllByTestId(/^group-(?!menu)/);
const shown = (table) => linksOf(table).map(({ props }) => props.accessibilityLabel);

async function saveAs(name) {
  await type('Name', name);
  await press('Save');
}

async function choose(name, option) {
  await press(`More for ${name}`);
  await press(option);
}

describe('making and editing', () => {
  test('a fresh install says what each section is for, and leads to a first project', async () => {
    await openOrganize({});
    for (const purpose of [/^Areas are/, /^Projects gather/, /^Tags mark/]) {
      expect(screen.getByText(purpose)).toBeOnTheScreen();
    }
    await press('Create a project');
    await saveAs('Garden');
    expect(shown('projects')).toEqual(['Garden, No tasks']);
    expect(screen.queryByText('Nothing to organize yet')).toBeNull();
  });

  test.each([
    ['areas', 'New area', 40],
    ['projects', 'New project', 60],
    ['tags', 'New tag', 24],
  ])(
    'one of the %s is made, held to its length, renamed and recoloured',
    async (table, add, max) => {
      const app = await openOrganize();
      const before = (await app.stored())[table];
      await press(add);
      await saveAs('   ');
      expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
      await saveAs('🧱'.repeat(max + 1));
      expect(screen.getByText(`Use ${max} characters or fewer.`)).toBeOnTheScreen();
      expect((await app.stored())[table]).toEqual(before);

      await saveAs('🧱'.repeat(max));
      await choose('🧱'.repeat(max), 'Edit');
      await press('Pink', 'radio');
      await saveAs(' Cafe\u0301\0 ');
      await app.restart();
      expect((await app.stored())[table]).toEqual([
        ...before,
        expect.objectContaining({ name: 'Caf\u00e9', color: SWATCHES.pink.solid }),
      ]);
    },
  );

  test('tag names clash ignoring case in every script, and a tag may change its own case', async () => {
    await openOrganize({ data: { tags: [{ name: 'Ärger' }, { name: 'ĐI' }, { name: 'má' }] } });
    await press('New tag');
    for (const name of ['ärger', 'đi', ' A\u0308RGER ']) {
      await saveAs(name);
      expect(screen.getByText('You already have a tag with this name.')).toBeOnTheScreen();
    }
    await saveAs('ma');
    await choose('ĐI', 'Edit');
    await saveAs('đi');
    expect(shown('tags')).toEqual(['Ärger', 'đi', 'má', 'ma'].map((name) => `${name}, No tasks`));
  });

  test('a failed save keeps the dialog, cancelling asks, and a double tap makes one row', async () => {
    const app = await openOrganize({});
    await press('New area');
    await app.db.script('PRAGMA query_only = ON');
    await saveAs('Home');
    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
    await app.db.script('PRAGMA query_only = OFF');
    await press('Cancel');
    await press('Keep editing');
    const save = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(save);
    await pressOn(save);
    expect((await app.stored()).areas).toMatchObject([{ name: 'Home' }]);
  });

  test('a project moves between areas, from its menu and from its editor', async () => {
    const app = await openOrganize();
    await choose('Errands', 'Move to an area');
    await press('Work', 'radio');
    expect(shown('areas')).toEqual(['Work, 2 projects, 3 tasks']);
    await choose('Website', 'Edit');
    await press('No area', 'radio');
    await press('Save');
    expect((await app.stored()).projects).toMatchObject([{ areaId: null }, { areaId: 'Work' }]);
  });

  test("an archived project leaves the editor's choices, keeps its tasks, and can be restored", async () => {
    const app = await openOrganize();
    await choose('Website', 'Archive');
    await app.restart();
    await openTab('backlog');
    expect(backlogRows().slice(0, 3)).toEqual(['group-Website', 'task-Draft', 'task-Publish']);
    await press(/^Draft,/);
    await press('Project, Work › Website (archived)');
    expect(screen.queryByRole('radio', { name: /Website/ })).toBeNull();
    await press('Errands', 'radio');
    await press('Save');

    await openTab('organize');
    expect(shown('projects')).toEqual(['Errands, 2 tasks']);
    await press('1 archived project');
    await press('Restore Website');
    expect(shown('projects')).toEqual(['Website, Work, 1 task', 'Errands, 2 tasks']);
  });
});

test('each counts its open tasks and leads to them', async () => {
  await launch(WITH_HISTORY);
  for (const [name, rows] of [
    ['Work, 1 project, 2 tasks', ['group-Website', 'task-Draft', 'task-Publish']],
    ['Errands, 1 task', ['group-Errands', 'task-Shop']],
    ['calls, 1 task', ['group-Website', 'task-Publish']],
  ]) {
    await openTab('organize');
    await press(name);
    expect(backlogRows()).toEqual(rows);
  }
});

test('with long lists, one tap reaches the tags', async () => {
  await openOrganize(CROWDED);
  expect(shown('projects')).toHaveLength(40);
  await press('Tags', 'radio');
  expect(screen.queryByTestId('reorder-projects')).toBeNull();
  expect(shown('tags')).toHaveLength(30);
});

describe('deleting', () => {
  test('it says what will happen, counting done tasks, and Cancel changes nothing', async () => {
    const app = await openOrganize(WITH_HISTORY);
    const before = await app.stored();
    for (const [name, message] of [
      ['Work', /^Its 1 project will be kept, with no area/],
      ['Website', /^Its 3 tasks, open or done, will move to the Inbox/],
      ['urgent', /^The tag will be taken off 3 tasks/],
    ]) {
      await choose(name, 'Delete');
      expect(screen.getByText(message)).toBeOnTheScreen();
      await press('Cancel');
    }
    expect(await app.stored()).toEqual(before);
  });

  test("an area's projects have no area after a restart", async () => {
    const app = await launch(PROJECT_OF_TWO);
    await deleteInOrganize('Work');
    await app.restart();
    await openTab('organize');
    expect(shown('projects')).toEqual(['Website, 2 tasks', 'Errands, 1 task']);
    expect(await app.stored()).toMatchObject({
      areas: [],
      projects: [{ areaId: null }, { areaId: null }],
    });
  });

  test("a project's tasks are under Inbox after a restart, still tagged", async () => {
    const app = await launch(WITH_HISTORY);
    await deleteInOrganize('Website');
    await app.restart();
    await openTab('backlog');
    await press('urgent', 'checkbox');
    expect(backlogRows()).toEqual(['group-inbox', 'task-Draft', 'task-Publish']);
    expect((await app.stored()).tasks.at(-1)).toMatchObject({ ...LONG_DONE, projectId: null });
  });

  test('a tag is off every task after a restart, and their other tags stay', async () => {
    const app = await launch(WITH_HISTORY);
    await deleteInOrganize('urgent');
    await app.restart();
    await openTab('organize');
    expect(shown('tags')).toEqual(['calls, 1 task']);
    expect((await app.stored()).tasks.map(({ tagIds }) => tagIds)).toEqual([[], ['calls'], [], []]);
  });

  test('a filter lets go of what was deleted', async () => {
    await launch(PROJECT_OF_TWO);
    for (const name of ['Work', 'Errands', 'calls']) {
      await openTab('organize');
      await pressOn(screen.getByTestId(`group-${name}`));
      await deleteInOrganize(name);
      await openTab('backlog');
      expect(screen.getAllByTestId(/^backlog-task-/)).toHaveLength(3);
    }
  });
});

describe('reordering', () => {
  const IN_ORDER = ['urgent, 2 tasks', 'calls, 1 task'];
  const SWAPPED = [...IN_ORDER].reverse();

  async function dragFirstTagDown(state = State.END) {
    for (const link of linksOf('tags')) {
      fireEvent(link, 'layout', { nativeEvent: { layout: { width: 370, height: 66 } } });
    }
    const at = (absoluteY) => ({ x: 100, y: 30, absoluteX: 110, absoluteY });
    act(() =>
      fireGestureHandler(getByGestureTestId('reorder-tags'), [
        { state: State.BEGAN, ...at(400) },
        { state: State.ACTIVE, ...at(400) },
        at(460),
        { state, ...at(460) },
      ]),
    );
    await settle();
    await settle();
  }

  test('a drag is kept, and a cancelled or failed one springs back', async () => {
    const app = await openOrganize();
    await dragFirstTagDown(State.CANCELLED);
    expect(shown('tags')).toEqual(IN_ORDER);
    await app.db.script('PRAGMA query_only = ON');
    await dragFirstTagDown();
    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
    expect(shown('tags')).toEqual(IN_ORDER);
    await app.db.script('PRAGMA query_only = OFF');
    await dragFirstTagDown();
    expect(shown('tags')).toEqual(SWAPPED);
  });

  test("a screen reader's action and the handle's menu both move a row for good", async () => {
    const app = await openOrganize();
    const handle = screen.getByRole('button', { name: 'Reorder urgent' });
    expect(handle.props.accessibilityActions).toEqual([{ name: 'down', label: 'Move down' }]);
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'down' } });
    await settle();
    await press('Reorder Errands');
    await press('Move up');
    await app.restart();
    await openTab('organize');
    expect(shown('tags')).toEqual(SWAPPED);
    expect(shown('projects')).toEqual(['Errands, 1 task', 'Website, Work, 2 tasks']);
  });
});
