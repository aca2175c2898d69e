import { screen } from '@testing-library/react-native';

import { launch, openTab, press, pressOn } from './launch';
import { TODAY } from './moment';

const FILING = { projects: [{ id: 'Website' }], tags: [{ id: 'urgent' }, { id: 'focus' }] };

/** Opens the editor from the Backlog: on the task "Post" with these fields, or else on a new one. */
export async function openEditor(fields?: object) {
  const tasks = fields ? [{ id: 'Post', plannedDate: TODAY, ...fields }] : [];
  const app = await launch({ data: { ...FILING, tasks } });
  await openTab('backlog');
  await (fields ? press(/^Post,/) : pressOn(screen.getByTestId('backlog-add')));
  return { ...app, tasks: async () => (await app.stored()).tasks };
}

export const editorIsOpen = () => screen.queryByTestId('save-task') !== null;
