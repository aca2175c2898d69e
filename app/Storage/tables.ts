import { tagKey } from '@Planning/rules';
import { searchTextOf } from '@Planning/search';
import type { Rows, TableName } from '@Types/model';

interface TableShape<Row> {
  /** The fields that have a column of the same name. */
  columns: (keyof Row & string)[];
  /** SQL for the fields that are not read straight from a column. */
  read?: Partial<Record<keyof Row, string>>;
  /** Columns that are worked out in TypeScript, because SQLite folds ASCII only. */
  derived?: Record<string, (row: Row) => string>;
}

const archived = `json(iif(archived, 'true', 'false'))`;

/** Parents come before the tables that refer to them. */
export const TABLES: { [Table in TableName]: TableShape<Rows[Table][number]> } = {
  areas: { columns: ['id', 'name', 'color', 'sortOrder', 'createdAt'] },
  projects: {
    columns: ['id', 'areaId', 'name', 'color', 'sortOrder', 'archived', 'createdAt'],
    read: { archived },
  },
  tags: {
    columns: ['id', 'name', 'color', 'sortOrder'],
    derived: { nameKey: (tag) => tagKey(tag.name) },
  },
  tasks: {
    columns: [
      'id',
      'title',
      'notes',
      'projectId',
      'estimateMin',
      'plannedDate',
      'startMin',
      'planOrder',
      'status',
      'completedAt',
      'createdAt',
      'updatedAt',
    ],
    read: { tagIds: 'json((SELECT json_group_array(tagId) FROM taskTags WHERE taskId = row.id))' },
    derived: { searchText: searchTextOf },
  },
  habits: {
    columns: [
      'id',
      'name',
      'color',
      'cadence',
      'weekdays',
      'weeklyTarget',
      'archived',
      'createdAt',
    ],
    read: { archived, weekdays: 'json(weekdays)' },
  },
  habitChecks: { columns: ['id', 'habitId', 'date'] },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
