import { deleteTasks, scheduleTask, updateTask } from '@Stores/taskActions';
import { takeTurn } from '@Stores/write';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { editorIsOpen, openEditor } from '../support/editorScreen';
import { launch, openTab, press, pressOn, settle, type } from '../support/launch';
import { TODAY } from '../support/moment';

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  await pressOn(button);
}

describe('a new task', () => {
  test('it takes a project and a tag that are made without leaving', async () => {
    const app = await openEditor();
    await type('Title', 'Dig');
    await type('Notes', 'By the wall');
    await press('Project, Inbox');
    await press('New project');
    await type('Name', 'Garden');
    await press('Save');
    await press('New tag');
    await type('Name', 'outside');
    await press('Save');
    await press('45 min', 'radio');
    await press('Plan for tomorrow');
    await press('Save');

    const { tasks, projects, tags } = await app.stored();
    expect([projects.at(-1).name, tags.at(-1).name]).toEqual(['Garden', 'outside']);
    expect(tasks).toMatchObject([
      {
        title: 'Dig',
        notes: 'By the wall',
        projectId: projects.at(-1).id,
        tagIds: [tags.at(-1).id],
        estimateMin: 45,
        plannedDate: '2027-01-08',
        startMin: null,
      },
    ]);
    expect(editorIsOpen()).toBe(false);
  });

  test.each(['Save', 'Save & new'])('a double tap on "%s" makes one row', async (name) => {
    const app = await openEditor();
    await type('Title', 'Once');
    await pressTwice(name);
    expect(await app.tasks()).toMatchObject([{ title: 'Once' }]);
  });

  test('"Save & new" keeps the project and the day, and clears the rest', async () => {
    const app = await openEditor();
    await type('Title', 'First');
    await type('Notes', 'Only here');
    await press('Project, Inbox');
    await press('Website', 'radio');
    await press('urgent', 'checkbox');
    await press('90 min', 'radio');
    await press('Plan for today');
    await press('Save & new');
    expect(screen.getByText('Added: First')).toBeOnTheScreen();
    await type('Title', 'Second');
    await press('Save & new');
    await press('Back');

    expect(editorIsOpen()).toBe(false);
    const filed = { projectId: 'Website', plannedDate: TODAY };
    expect(await app.tasks()).toMatchObject([
      { ...filed, title: 'First', notes: 'Only here', tagIds: ['urgent'], estimateMin: 90 },
      { ...filed, title: 'Second', notes: '', tagIds: [], estimateMin: 30 },
    ]);
  });

  test('what is typed during a slow "Save & new" starts the next title', async () => {
    const app = await openEditor();
    void takeTurn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await type('Title', 'First');
    await press('Save & new');
    await type('Title', 'FirstSecond');
    await settle(1000);
    await settle();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  test.each(['Save', 'Save & new'])('a failed "%s" keeps the form', async (name) => {
    const app = await openEditor();
    await type('Title', 'Keep me');
    await app.db.script('PRAGMA query_only = ON');
    await press(name);
    expect(screen.getByText("Couldn't save that")).toBeOnTheScreen();
    expect(await app.tasks()).toEqual([]);
    await app.db.script('PRAGMA query_only = OFF');
    await press(name);
    expect(await app.tasks()).toMatchObject([{ title: 'Keep me' }]);
  });
});

describe('a stored task', () => {
  test('leaving an edited form asks first', async () => {
    const app = await openEditor({});
    await type('Title', 'Other');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Other');
    await press('Back');
    await press('Discard');
    expect(editorIsOpen()).toBe(false);
    expect(await app.tasks()).toMatchObject([{ title: 'Post' }]);
  });

  test('an edit that was taken back is no reason to ask', async () => {
    await openEditor({ tagIds: ['urgent', 'focus'] });
    await press('focus', 'checkbox');
    await press('focus', 'checkbox');
    await press('Back');
    expect(screen.getByTestId('backlog-task-Post')).toBeOnTheScreen();
  });

  test.each([
    ['focus', ['focus', 'urgent']],
    ['urgent', []],
  ])('a stale editor cannot undo a drag, and keeps its own tap on "%s"', async (tag, tagIds) => {
    const app = await openEditor({ startMin: 540, tagIds: ['urgent'] });
    await type('Title', 'Renamed');
    await press(tag, 'checkbox');
    await act(() => scheduleTask('Post', TODAY, 570));
    await act(() => scheduleTask('Post', TODAY, 600));
    await settle();
    expect(screen.getByRole('button', { name: 'Start time, 10:00' })).toBeOnTheScreen();
    await press('Back');
    await press('Keep editing');
    await press('Save');
    expect(await app.tasks()).toMatchObject([{ title: 'Renamed', startMin: 600, tagIds }]);
  });

  test('Save writes only its own changes, also behind a write that is still under way', async () => {
    const app = await openEditor({ startMin: 540 });
    void takeTurn(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    void updateTask('Post', { startMin: 600, estimateMin: 75 });
    await type('Notes', 'New');
    await press('Save');
    await settle(1000);
    await settle();
    expect(await app.tasks()).toMatchObject([{ notes: 'New', startMin: 600, estimateMin: 75 }]);
  });

  test('Complete saves the edits too, and a double tap does not reopen', async () => {
    const app = await openEditor({});
    await type('Notes', 'Sent');
    await pressTwice('Complete');
    expect(await app.tasks()).toMatchObject([
      { notes: 'Sent', status: 'done', plannedDate: TODAY },
    ]);
    expect(editorIsOpen()).toBe(false);
  });

  test('Delete asks once, also with edits, and can be undone', async () => {
    const app = await openEditor({});
    await type('Title', 'Edited');
    await press('Delete task');
    await press('Cancel');
    expect(await app.tasks()).toHaveLength(1);
    await press('Delete task');
    await press('Delete');
    expect(screen.getByText('Your backlog is empty')).toBeOnTheScreen();
    await press('Undo');
    expect(await app.tasks()).toMatchObject([{ title: 'Post' }]);
  });

  test('one that is deleted under the form can be saved as a new one', async () => {
    const app = await openEditor({});
    await type('Notes', 'Hard won');
    await act(() => deleteTasks(['Post']));
    await press('Save');
    await press('Save as new task');
    expect(await app.tasks()).toMatchObject([{ title: 'Post', notes: 'Hard won' }]);
  });
});

describe('a done task that the store does not hold', () => {
  async function listDoneTask() {
    const old = {
      id: 'Old',
      status: 'done',
      plannedDate: '2026-03-02',
      completedAt: '2026-03-03T09:00Z',
    };
    const app = await launch({ data: { tasks: [old] } });
    await openTab('backlog');
    await pressOn(screen.getByTestId('open-done-tasks'));
    return app;
  }

  test('it is edited and reopened', async () => {
    const app = await listDoneTask();
    await press(/^Old,/);
    expect(screen.getByText('Completed on 3 March 2026')).toBeOnTheScreen();
    await type('Title', 'Older');
    await press('Save');
    await press(/^Older,/);
    await press('Reopen');
    expect((await app.stored()).tasks).toMatchObject([
      { title: 'Older', status: 'open', completedAt: null },
    ]);
  });

  test('the editor says so when it has been deleted', async () => {
    const app = await listDoneTask();
    await app.db.script('DELETE FROM tasks');
    await press(/^Old,/);
    expect(screen.getByText('This task was deleted')).toBeOnTheScreen();
    await press('Close');
    expect(screen.queryByText('This task was deleted')).toBeNull();
  });
});
