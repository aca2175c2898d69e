import { DAY_MINUTES, ESTIMATE, LAST_START, MAX_LENGTH } from '@Constants/Limits';
import { LANGUAGES, type Rows, type Settings, type TableName, type Tag } from '@Types/model';
import { z } from 'zod';

import { problem } from './problems';
import { cleanText, fitsCodePoints, foldCase } from './text';

const text = (max: number) =>
  z
    .string()
    .overwrite(cleanText)
    .refine((value) => fitsCodePoints(value, max), problem('tooLong', max));

const name = (max: number) => text(max).min(1, problem('required'));

const id = z.string().regex(/^[\x20-\x7e]{1,128}$/);
const color = z.string().regex(/^#[0-9a-f]{6}$/i);
const day = z.iso.date();
const instant = z.iso.datetime();
const order = z.int32();
const sortedSet = <T>(values: T[]) => [...new Set(values)].sort();

const badEstimate = problem('estimate');
const estimate = z.int(badEstimate).min(ESTIMATE.min, badEstimate).max(ESTIMATE.max, badEstimate);

/** Typed minutes, in plain or full-width digits. Anything else is NaN, which no rule accepts. */
export function readMinutes(typed: string): number {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const areaFieldRules = z.object({ name: name(MAX_LENGTH.area), color });

export const projectFieldRules = z.object({
  name: name(MAX_LENGTH.project),
  color,
  areaId: id.nullable(),
});

export const tagFieldRules = z.object({ name: name(MAX_LENGTH.tag), color });

export const tagKey = (tagName: string): string => foldCase(cleanText(tagName));

/** Whether another tag has this one's name, ignoring case. */
export const isTagNameTaken = (tag: Pick<Tag, 'id' | 'name'>, tags: readonly Tag[]): boolean =>
  tags.some((other) => other.id !== tag.id && tagKey(other.name) === tagKey(tag.name));

export const taskFieldRules = z
  .object({
    title: name(MAX_LENGTH.title),
    notes: text(MAX_LENGTH.notes),
    projectId: id.nullable(),
    tagIds: z.array(id).overwrite(sortedSet),
    estimateMin: estimate,
    plannedDate: day.nullable(),
    startMin: z.int().min(0).nullable(),
  })
  .superRefine(({ startMin, plannedDate, estimateMin }, context) => {
    if (startMin === null) return;
    const refuse = (message: string) =>
      context.addIssue({ code: 'custom', path: ['startMin'], message });
    const latest = Math.min(LAST_START, DAY_MINUTES - Math.min(estimateMin, ESTIMATE.max));
    if (plannedDate === null) refuse(problem('startNeedsDate'));
    else if (startMin + estimateMin > DAY_MINUTES) refuse(problem('pastMidnight', latest));
    else if (startMin > latest) refuse(problem('startTooLate', latest));
  });

export const habitFieldRules = z
  .object({
    name: name(MAX_LENGTH.habit),
    color,
    cadence: z.enum(['daily', 'weekly']),
    weekdays: z.array(z.int().min(0).max(6)).overwrite(sortedSet),
    weeklyTarget: z.int().min(1).max(7),
  })
  .refine((habit) => habit.cadence === 'weekly' || habit.weekdays.length > 0, {
    path: ['weekdays'],
    message: problem('weekdays'),
  });

export const workingHoursRules = z
  .object({ dayStartMin: z.int().min(0), dayEndMin: z.int().max(DAY_MINUTES) })
  .refine((hours) => hours.dayStartMin < hours.dayEndMin, {
    path: ['dayEndMin'],
    message: problem('workingHours'),
  });

export const settingsRules: z.ZodType<Settings> = workingHoursRules.safeExtend({
  calendarIds: z.array(z.string()),
  calendarsChosen: z.boolean(),
  calendarPrompted: z.boolean(),
  language: z.enum([...LANGUAGES, 'system']),
  weekStart: z.literal([0, 1]),
  appearance: z.enum(['system', 'light', 'dark']),
  lastBackupAt: instant.nullable(),
});

/** The rules of a stored row: those of its form, and of the fields that the app fills in. */
export const rowRules: { [Table in TableName]: z.ZodType<Rows[Table][number]> } = {
  areas: areaFieldRules.extend({ id, sortOrder: order, createdAt: instant }),
  projects: projectFieldRules.extend({
    id,
    sortOrder: order,
    archived: z.boolean(),
    createdAt: instant,
  }),
  tags: tagFieldRules.extend({ id, sortOrder: order }),
  tasks: taskFieldRules
    .safeExtend({
      id,
      planOrder: order,
      status: z.enum(['open', 'done']),
      completedAt: instant.nullable(),
      createdAt: instant,
      updatedAt: instant,
    })
    .refine((task) => (task.status === 'done') === (task.completedAt !== null), {
      path: ['completedAt'],
    }),
  habits: habitFieldRules.safeExtend({ id, archived: z.boolean(), createdAt: day }),
  habitChecks: z.object({ id, habitId: id, date: day }),
};
