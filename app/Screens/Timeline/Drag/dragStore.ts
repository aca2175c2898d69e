import { feel } from '@Services/haptics';
import { createStore } from '@Stores/createStore';
import { useDataStore } from '@Stores/dataStore';
import { useDayStore } from '@Stores/dayStore';
import { resizeTask, scheduleTask } from '@Stores/taskActions';
import { hideToast } from '@Stores/toast';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';

import type { Box } from '../Grid/geometry';
import type { Grip, Scene, Target } from './aim';

/** How a drag ended. */
export interface Release {
  target: Target;
  box: Box;
  scene: Scene;
}

export interface Carried {
  grip: Grip;
  task: Task;
  /** A drag keeps its date, also across midnight. */
  day: Day;
  /** Set once the write is over, while the item springs to where it now belongs. */
  release?: Release;
}

interface DragState {
  carried: Carried | null;
  target: Target;
  abandoned: boolean;
}

/** What React knows of a drag. The finger's position stays on the UI thread. */
export const useDragStore = createStore<DragState>(() => ({
  carried: null,
  target: null,
  abandoned: false,
}));

/** What is in the hand, or has just left it and is being written. */
export const heldNow = ({ carried }: DragState): Carried | null =>
  carried?.release ? null : carried;

export function noteLift(grip: Grip): void {
  const task = useDataStore.getState().tasks.find(({ id }) => id === grip.id);
  const day = useDayStore.getState().selectedDay;
  feel('bump');
  // It lies over the foot of the grid, in the drag's way.
  hideToast();
  useDragStore.setState({
    carried: task ? { grip, task, day } : null,
    target: null,
    abandoned: false,
  });
}

export function noteTarget(target: Target): void {
  if (target) feel('tick');
  useDragStore.setState({ target });
}

/** Cancels the drag under the finger. Returns false when nothing is held. */
export function abandonDrag(): boolean {
  if (!heldNow(useDragStore.getState())) return false;
  useDragStore.setState({ abandoned: true });
  return true;
}

function save({ grip, day }: Carried, target: NonNullable<Target>): Promise<boolean> {
  if (target === 'tray') return scheduleTask(grip.id, day, null);
  return grip.from === 'handle'
    ? resizeTask(grip.id, target.end - target.start)
    : scheduleTask(grip.id, day, target.start);
}

/** Moves `carried` on, unless a newer drag has taken its place. */
export function advanceDrag(carried: Carried, next: Carried | null): void {
  if (useDragStore.getState().carried === carried) useDragStore.setState({ carried: next });
}

export async function noteRelease(release: Release): Promise<void> {
  const { carried, abandoned } = useDragStore.getState();
  if (!carried) return;
  const saved = !abandoned && release.target !== null && (await save(carried, release.target));
  advanceDrag(carried, { ...carried, release: saved ? release : { ...release, target: null } });
}
