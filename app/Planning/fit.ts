import type { Task, TimedTask } from '@Types/model';
import type { Span } from '@Types/time';

import { fitByGap } from './fitByGap';
import { fitExactly } from './fitExact';
import { firstFit, firstGapFor, gridGaps } from './fitSlots';
import { indexById } from './lists';
import { isOpen, isTimed, spanOf, totalMinutes } from './plan';

const EXACT_UP_TO = 12;

export interface Arrangement {
  /** The tasks that get a new start, as they will be. */
  placed: TimedTask[];
  /** The tasks for which there is no room. */
  unplaced: Task[];
}

const lengthOf = ({ start, end }: Span) => end - start;

/** The best of a fixed number of passes, so the result never depends on the device's speed. */
function bestOfPasses(tasks: readonly Task[], gaps: readonly Span[]): TimedTask[] {
  const longestFirst = [...tasks].sort((a, b) => b.estimateMin - a.estimateMin);
  const tightestFirst = [...gaps].sort((a, b) => lengthOf(a) - lengthOf(b));
  return [
    fitByGap(tasks, tightestFirst),
    fitByGap(longestFirst, tightestFirst),
    fitByGap(longestFirst, gaps),
    firstFit(longestFirst, tightestFirst),
  ].reduce((best, pass) => (totalMinutes(pass) > totalMinutes(best) ? pass : best));
}

/** First-fit, unless another arrangement places more minutes. `gaps` come from `gridGaps`. */
export function fullestFit(tasks: readonly Task[], gaps: readonly Span[]): TimedTask[] {
  const candidates = tasks.filter((task) => firstGapFor(task, gaps));
  const inOrder = firstFit(candidates, gaps);
  if (inOrder.length === candidates.length) return inOrder;
  const searched = (candidates.length <= EXACT_UP_TO ? fitExactly : bestOfPasses)(candidates, gaps);
  return totalMinutes(searched) > totalMinutes(inOrder) ? searched : inOrder;
}

/** Gives the plan's untimed open tasks starts within `window`, clear of events and open blocks. */
export function fitIntoGaps(
  plan: readonly Task[],
  events: readonly Span[],
  window: Span,
): Arrangement & { longestGapLeft: number } {
  const open = plan.filter(isOpen);
  const tray = open.filter((task) => !isTimed(task));
  const busy = [...events, ...open.filter(isTimed).map(spanOf)];
  const placed = fullestFit(tray, gridGaps(window, busy));
  const placedById = indexById(placed);
  const gapsLeft = gridGaps(window, [...busy, ...placed.map(spanOf)]);
  return {
    placed,
    unplaced: tray.filter(({ id }) => !placedById.has(id)),
    longestGapLeft: Math.floor(Math.max(0, ...gapsLeft.map(lengthOf))),
  };
}
