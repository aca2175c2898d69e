import { MAX_LENGTH } from '@Constants/Limits';
import { dayFromNumber } from '@Planning/days';
import { tagKey } from '@Planning/rules';
import { cleanText, fitsCodePoints } from '@Planning/text';
import { LANGUAGES } from '@Types/model';
import fc from 'fast-check';

import { aDataset } from './builders';

const unit = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'"\'\\{}[],%_<>\n\r\t\u2028\ufeff 1eệ🧱'),
);
const text = (max: number) =>
  fc
    .string({ unit, maxLength: max, size: 'max' })
    .map(cleanText)
    .filter((each) => each !== '' && fitsCodePoints(each, max));

const between = (min: number, max: number) => fc.integer({ min, max });
const day = between(18_000, 22_000).map(dayFromNumber);
const color = between(0, 0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
const archived = fc.boolean();
const rows = (shape) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...shape }), {
    selector: ({ id }) => id,
    maxLength: 6,
  });
const idsOf = (parents) => parents.map(({ id }) => id);
const parentIn = (parents) => fc.constantFrom(null, ...idsOf(parents));

const tasksIn = (projects, tags) =>
  rows({
    title: text(MAX_LENGTH.title),
    notes: text(300),
    projectId: parentIn(projects),
    tagIds: fc.subarray(idsOf(tags).sort()),
    estimateMin: between(5, 720),
    plannedDate: fc.option(day),
    startMin: fc.option(between(0, 720)),
    status: fc.constantFrom('open', 'done'),
  }).map((tasks) =>
    tasks.map((task) => ({ ...task, startMin: task.plannedDate && task.startMin })),
  );

const anyHabits = rows({
  name: text(MAX_LENGTH.habit),
  color,
  archived,
  cadence: fc.constantFrom('daily', 'weekly'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  weeklyTarget: between(1, 7),
  createdAt: day,
});

const anySettings = fc.record({
  dayStartMin: between(0, 719),
  dayEndMin: between(720, 1440),
  language: fc.constantFrom('system', ...LANGUAGES),
  weekStart: fc.constantFrom(0, 1),
  appearance: fc.constantFrom('system', 'light', 'dark'),
});

const anyTags = rows({ name: text(MAX_LENGTH.tag), color }).filter(
  (tags) => new Set(tags.map(({ name }) => tagKey(name))).size === tags.length,
);

/** Valid data, with text from all of Unicode and all that JSON or SQL would have to escape. */
export const anyDataset = fc.gen().map((draw) => {
  const areas = draw(() => rows({ name: text(MAX_LENGTH.area), color }));
  const projects = draw(() =>
    rows({ name: text(MAX_LENGTH.project), color, archived, areaId: parentIn(areas) }),
  );
  const tags = draw(() => anyTags);
  const habits = draw(() => anyHabits);
  return aDataset({
    settings: draw(() => anySettings),
    areas,
    projects,
    tags,
    tasks: draw(() => tasksIn(projects, tags)),
    habits,
    habitChecks: idsOf(habits).flatMap((habitId) =>
      draw(() => fc.uniqueArray(day)).map((date) => ({ habitId, date })),
    ),
  });
});
