import { SWATCHES } from '@Constants/Palette';
import { addDays } from '@Planning/days';
import type { Dataset, Task } from '@Types/model';
import type { Day } from '@Types/time';

import { aDataset } from './builders';
import { seeded } from './seeded';

const VERBS = ['Draft', 'Review', 'Call about', 'Plan', 'Fix', 'Send', 'Prepare', 'Sort out'];
const THINGS = [
  'the budget',
  'the launch',
  'an invoice',
  'the garden',
  'a proposal',
  'the roadmap',
];
const COLORS = Object.values(SWATCHES).map((swatch) => swatch.solid);

const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

/** For each year, 3,000 done tasks and 200 open ones, with 12 habits kept throughout. */
export function yearsOfUse(years: number, today: Day, seed = 1): Dataset {
  const { int, chance, pick } = seeded(seed);
  const days = Math.round(years * 365);
  const hex = () => int(0x10000000, 0x7fffffff).toString(16);
  const id = () => `${hex()}-${hex()}-${hex()}-${hex()}`;
  const named = (kind: string) => (index: number) => ({
    id: id(),
    name: `${kind} ${index + 1}`,
    color: pick(COLORS),
  });

  const areas = times(5, named('Area'));
  const projects = times(40, named('Project')).map((row) => ({ ...row, areaId: pick(areas).id }));
  const tags = times(30, named('tag'));
  const habits = times(12, (index) => ({
    ...named('Habit')(index),
    cadence: index % 4 === 3 ? ('weekly' as const) : ('daily' as const),
    createdAt: addDays(today, -days),
  }));

  const task = (made: Day): Partial<Task> => ({
    id: id(),
    title: `${pick(VERBS)} ${pick(THINGS)} ${int(1, 999)}`,
    notes: chance(20) ? `${pick(VERBS)} ${pick(THINGS)} first, then ${pick(THINGS)}.` : '',
    projectId: chance(85) ? pick(projects).id : null,
    tagIds: [...new Set(times(int(0, 2), () => pick(tags).id))].sort(),
    estimateMin: pick([15, 20, 30, 30, 45, 60]),
    createdAt: `${made}T07:00:00Z`,
  });
  const doneCount = Math.round(years * 3000);
  const done = times(doneCount, (index): Partial<Task> => {
    const day = addDays(today, Math.floor((index * days) / doneCount) - days);
    const completedAt = `${day}T${int(10, 19)}:${int(10, 59)}:00Z`;
    return {
      ...task(day),
      plannedDate: day,
      startMin: 540 + (index % 9) * 60,
      status: 'done',
      completedAt,
    };
  });
  // Whatever the size, each of the next seven days has eight tasks, half of them with a time.
  const open = times(Math.round(years * 200), (index) => ({
    ...task(today),
    plannedDate: index < 56 ? addDays(today, Math.floor(index / 8)) : null,
    startMin: index < 56 && index % 2 === 0 ? 540 + (index % 8) * 60 : null,
  }));

  const habitChecks = habits.flatMap((habit) =>
    times(days, (index) => addDays(today, index - days))
      .filter(() => chance(habit.cadence === 'daily' ? 90 : 50))
      .map((date) => ({ id: id(), habitId: habit.id, date })),
  );
  return aDataset({ areas, projects, tags, tasks: [...done, ...open], habits, habitChecks });
}
