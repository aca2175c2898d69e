import type { Task } from '@Types/model';
import type { Span } from '@Types/time';

import type { Arrangement } from './fit';
import { firstFit, gridGaps } from './fitSlots';
import { isOpen, isTimed, spanOf } from './plan';

/**
 * Moves the open blocks that began before `rest`, which runs from now to the end of working hours,
 * and those that they then cover. `plan` is in plan order.
 */
export function replanFromNow(
  plan: readonly Task[],
  events: readonly Span[],
  rest: Span,
): Arrangement {
  const { placed, unplaced }: Arrangement = { placed: [], unplaced: [] };
  const fixed = [...events];
  for (const block of plan.filter(isOpen).filter(isTimed)) {
    const old = spanOf(block);
    const moved = placed.map(spanOf);
    const covered = moved.some(({ start, end }) => start < old.end && old.start < end);
    if (old.start >= rest.start && !covered) {
      fixed.push(old);
      continue;
    }
    const window = { start: Math.max(rest.start, old.start), end: rest.end };
    const [found] = firstFit([block], gridGaps(window, [...fixed, ...moved]));
    if (found) placed.push(found);
    else unplaced.push(block);
  }
  return { placed, unplaced };
}
