interface Keyed {
  id: string;
}

export const indexById = <Row extends Keyed>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

/** The list with `value` taken out if it was there, and added if it was not. */
export const toggled = <T>(list: readonly T[], value: T): T[] =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];

/** Replaces rows in place, appends new ones and drops `remove`. Untouched, it is the same list. */
export function mergeRows<Row extends Keyed>(
  rows: Row[],
  put: readonly Row[] = [],
  remove: readonly string[] = [],
): Row[] {
  if (put.length === 0 && remove.length === 0) return rows;
  const fresh = indexById(put);
  const gone = new Set(remove);
  const merged: Row[] = [];
  for (const row of rows) {
    if (!gone.has(row.id)) merged.push(fresh.get(row.id) ?? row);
    fresh.delete(row.id);
  }
  return merged.concat([...fresh.values()]);
}
