import { indexById } from '@Planning/lists';
import { tagKey } from '@Planning/rules';
import type { Rows, TableName } from '@Types/model';

import type { Refusal } from './backupFormat';
import { TABLE_NAMES } from './tables';

const REPEATED_FIELD = { sameId: 'id', sameTag: 'name', sameCheck: 'date' } as const;

function findRepeat<Table extends TableName>(
  rows: Rows,
  table: Table,
  cause: keyof typeof REPEATED_FIELD,
  keyOf: (row: Rows[Table][number]) => string,
): Refusal | undefined {
  const seen = new Map<string, number>();
  for (const [index, each] of rows[table].entries()) {
    const key = keyOf(each);
    const earlierRow = seen.get(key);
    const row = index + 1;
    if (earlierRow)
      return { cause, table, row, field: REPEATED_FIELD[cause], id: each.id, earlierRow };
    seen.set(key, row);
  }
  return undefined;
}

function findDangling<Table extends TableName>(
  rows: Rows,
  table: Table,
  field: keyof Rows[Table][number] & string,
  parent: TableName,
): Refusal | undefined {
  const known: ReadonlyMap<unknown, unknown> = indexById<{ id: string }>(rows[parent]);
  const children: Rows[Table][number][] = rows[table];
  const index = children.findIndex((child) =>
    [child[field]].flat().some((id) => id !== null && !known.has(id)),
  );
  const orphan = children[index];
  return orphan && { cause: 'dangling', table, row: index + 1, field, id: orphan.id };
}

/** What the database's keys would refuse, found first so that the row can be named. */
export const findBrokenLink = (rows: Rows): Refusal | undefined =>
  TABLE_NAMES.map((table) => findRepeat(rows, table, 'sameId', ({ id }) => id)).find(Boolean) ??
  findRepeat(rows, 'tags', 'sameTag', ({ name }) => tagKey(name)) ??
  findRepeat(rows, 'habitChecks', 'sameCheck', ({ date, habitId }) => date + habitId) ??
  findDangling(rows, 'projects', 'areaId', 'areas') ??
  findDangling(rows, 'tasks', 'projectId', 'projects') ??
  findDangling(rows, 'tasks', 'tagIds', 'tags') ??
  findDangling(rows, 'habitChecks', 'habitId', 'habits');
