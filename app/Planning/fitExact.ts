import { DAY_MINUTES, SLOT_MINUTES } from '@Constants/Limits';
import type { Task, TimedTask } from '@Types/model';
import type { Span } from '@Types/time';

import { firstGapFor, slotsFor } from './fitSlots';
import { lineAtOrAfter } from './snapping';

const DAY_SLOTS = DAY_MINUTES / SLOT_MINUTES;
const NEVER = -1;

interface Member {
  task: Task;
  /** A set of tasks is a sum of these. Tasks that come earlier in the plan have higher bits. */
  bit: number;
  /** For each grid line, the last slot in which the task can start and be over by that line. */
  lastStartBy: Int8Array;
}

function lastStarts({ estimateMin }: Task, gaps: readonly Span[]): Int8Array {
  const starts = new Int8Array(DAY_SLOTS + 1).fill(NEVER);
  for (const gap of gaps) {
    for (let start = gap.start; start + estimateMin <= gap.end; start += SLOT_MINUTES) {
      starts.fill(slotsFor(start), slotsFor(start + estimateMin));
    }
  }
  return starts;
}

/**
 * A set's deadline is the last slot from which all of it can still be placed. One of its tasks
 * goes first, and must be over by the deadline of the others, so each set follows from smaller ones.
 */
function weighSets(members: readonly Member[]): { deadlines: Int8Array; fullest: number } {
  const deadlines = new Int8Array(1 << members.length).fill(DAY_SLOTS);
  let fullest = 0;
  let most = 0;
  for (let set = 1; set < deadlines.length; set++) {
    let deadline = NEVER;
    let minutes = 0;
    for (const { task, bit, lastStartBy } of members) {
      if (!(set & bit)) continue;
      const others = deadlines[set - bit] ?? NEVER;
      if (others === NEVER) break;
      deadline = Math.max(deadline, lastStartBy[others] ?? NEVER);
      minutes += task.estimateMin;
    }
    deadlines[set] = deadline;
    // Of two equally full sets, the later holds the tasks that come first in the plan.
    if (deadline !== NEVER && minutes >= most) [fullest, most] = [set, minutes];
  }
  return { deadlines, fullest };
}

/** The arrangement with the most minutes. Its work doubles with each task. */
export function fitExactly(tasks: readonly Task[], gaps: readonly Span[]): TimedTask[] {
  const members = tasks.map((task, index) => ({
    task,
    bit: 1 << (tasks.length - 1 - index),
    lastStartBy: lastStarts(task, gaps),
  }));
  const { deadlines, fullest } = weighSets(members);

  // Next comes whichever task can start soonest and still leave room for the others.
  function layOut(set: number, from: number): TimedTask[] {
    const ahead = gaps.map(({ start, end }) => ({ start: Math.max(start, from), end }));
    const [next] = members
      .flatMap(({ task, bit }) => {
        const gap = set & bit && firstGapFor(task, ahead);
        if (!gap) return [];
        return { task, others: set - bit, start: gap.start, end: gap.start + task.estimateMin };
      })
      .filter(({ others, end }) => slotsFor(end) <= (deadlines[others] ?? NEVER))
      .sort((a, b) => a.start - b.start);
    if (!next) return [];
    return [
      { ...next.task, startMin: next.start },
      ...layOut(next.others, lineAtOrAfter(next.end)),
    ];
  }
  return layOut(fullest, 0);
}
