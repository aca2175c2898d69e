import { i18n } from '@Locales/i18n';
import {
  type Group,
  type GroupFields,
  type GroupTable,
  projectsIn,
  renumbered,
} from '@Planning/groups';
import type { Project } from '@Types/model';

import type { Toast } from './toast';
import { commit, readTurn } from './write';

/** The form chooses a new row's id, so that a double tap on Save makes one row. */
export const saveGroup = (table: GroupTable, id: string, fields: GroupFields) =>
  commit(({ data, now }) => {
    const rows: Group[] = data[table];
    // Each table's rules drop the fields that it does not have.
    const row = rows.find((each) => each.id === id) ?? {
      id,
      sortOrder: (rows.at(-1)?.sortOrder ?? -1) + 1,
      archived: false,
      createdAt: now.iso,
    };
    return { write: { put: { [table]: [{ ...row, ...fields }] } } };
  });

export const reorderGroups = (table: GroupTable, ids: string[]) =>
  commit(({ data }) => ({ write: { put: { [table]: renumbered(data[table], ids) } } }));

export const deleteGroup = (table: GroupTable, id: string) =>
  commit(() => ({
    write: { remove: { [table]: [id] } },
    toast: { message: i18n.t(`organize.${table}.deleted`) },
  }));

const changeProject = (id: string, changed: Partial<Project>, toast?: Toast) =>
  commit(({ data }) => {
    const project = data.projects.find((each) => each.id === id);
    return project ? { write: { put: { projects: [{ ...project, ...changed }] } }, toast } : {};
  });

export const moveProject = (id: string, areaId: string | null) => changeProject(id, { areaId });

export const restoreProject = (id: string) =>
  changeProject(id, { archived: false }, { message: i18n.t('organize.projects.restored') });

export const archiveProject = (id: string) =>
  changeProject(
    id,
    { archived: true },
    { message: i18n.t('organize.projects.archived'), onUndo: () => void restoreProject(id) },
  );

/** What a deletion touches: an area's projects, or the open and done tasks of a project or tag. */
export const countMembers = (table: GroupTable, id: string) =>
  readTurn(async ({ data, repository }) =>
    table === 'areas'
      ? projectsIn(data.projects, id).length
      : repository.countTasksOf({ table, id }),
  );
