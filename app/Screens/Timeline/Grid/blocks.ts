import { layLanes } from '@Planning/lanes';
import { indexById } from '@Planning/lists';
import { isTimed, spanOf } from '@Planning/plan';
import type { Nudge } from '@Planning/snapping';
import type { CalendarEvent, EventSpan } from '@Types/calendar';
import type { Project, Task } from '@Types/model';
import type { Span } from '@Types/time';

import type { Box, GridMetrics } from './geometry';

interface Entry extends Span {
  /** A task's id, or an event's key. */
  id: string;
  kind: 'open' | 'done' | 'event';
  title: string;
  color?: string;
  event?: CalendarEvent;
}

export interface GridBlock extends Entry {
  box: Box;
}

export type BlockAction = Nudge | 'activate' | 'unschedule';

export type OnBlockAction = (block: GridBlock, action: BlockAction) => void;

const GAP = { beside: 2, below: 1 };

/** A day's timed tasks and events, each with its box on the grid, in order of start. */
export function layBlocks(
  plan: readonly Task[],
  events: readonly EventSpan[],
  projects: readonly Project[],
  { scale, lanesLeft, lanesWidth }: GridMetrics,
): GridBlock[] {
  const projectsById = indexById(projects);
  const entries = [
    ...events.map(({ key, event, start, end }): Entry => ({
      id: key,
      kind: 'event',
      title: event.title,
      event,
      start,
      end,
    })),
    ...plan.filter(isTimed).map((task): Entry => ({
      id: task.id,
      kind: task.status,
      title: task.title,
      color: projectsById.get(task.projectId ?? '')?.color,
      ...spanOf(task),
    })),
  ];
  return layLanes(entries).map(({ item, start, end, lane, until, lanes }) => {
    const laneWidth = (lanesWidth + GAP.beside) / lanes;
    const box = {
      x: lanesLeft + lane * laneWidth,
      y: start * scale,
      width: Math.max(1, (until - lane) * laneWidth - GAP.beside),
      height: (end - start) * scale - GAP.below,
    };
    return { ...item, box };
  });
}
