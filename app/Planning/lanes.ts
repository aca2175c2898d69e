import { LAST_START, SLOT_MINUTES } from '@Constants/Limits';
import type { Span } from '@Types/time';

/** An item's place. `start` and `end` are its drawn extent, which is at least a slot long. */
export interface Laned<Item> extends Span {
  item: Item;
  /** It covers the lanes from `lane` up to, but not including, `until`. */
  lane: number;
  until: number;
  /** How many lanes its cluster has. */
  lanes: number;
}

/** When each lane comes free, as the leaves of a binary tree, so that a search takes log n. */
class LaneEnds {
  private leaves = 4;
  private soonest = new Array<number>(2 * this.leaves).fill(0);
  private latest = this.soonest.slice();

  /** Most days need few lanes, so the tree is only as deep as it has to be. */
  private double(): void {
    const ends = this.soonest.slice(this.leaves);
    this.leaves *= 2;
    this.soonest = new Array<number>(2 * this.leaves).fill(0);
    this.latest = this.soonest.slice();
    ends.forEach((end, lane) => this.set(lane, end));
  }

  set(lane: number, end: number): void {
    const { soonest, latest } = this;
    let node = this.leaves + lane;
    soonest[node] = latest[node] = end;
    for (; node > 1; node >>= 1) {
      soonest[node >> 1] = Math.min(soonest[node] ?? 0, soonest[node ^ 1] ?? 0);
      latest[node >> 1] = Math.max(latest[node] ?? 0, latest[node ^ 1] ?? 0);
    }
  }

  allFree(minute: number): boolean {
    return (this.latest[1] ?? 0) <= minute;
  }

  firstFree(minute: number): number {
    if ((this.soonest[1] ?? 0) > minute) this.double();
    let node = 1;
    while (node < this.leaves) node = 2 * node + Number((this.soonest[2 * node] ?? 0) > minute);
    return node - this.leaves;
  }

  nextTaken(lane: number, minute: number): number | undefined {
    let node = this.leaves + lane;
    while (node > 1 && (node & 1 || (this.latest[node + 1] ?? 0) <= minute)) node >>= 1;
    if (node === 1) return undefined;
    node += 1;
    while (node < this.leaves) node = 2 * node + Number((this.latest[2 * node] ?? 0) <= minute);
    return node - this.leaves;
  }
}

function drawnExtent<Item extends Span>(item: Item): Laned<Item> {
  const start = Math.min(item.start, LAST_START);
  const end = Math.max(item.end, start + SLOT_MINUTES);
  return { item, start, end, lane: 0, until: 0, lanes: 0 };
}

/** Lays overlapping items side by side, cluster by cluster. The result is in order of start. */
export function layLanes<Item extends Span>(items: readonly Item[]): Laned<Item>[] {
  const laid = items.map(drawnExtent).sort((a, b) => a.start - b.start || b.end - a.end);
  const ends = new LaneEnds();
  const lastInLane: Laned<Item>[] = [];
  const cluster: Laned<Item>[] = [];
  let lanes = 0;

  const closeCluster = () => {
    for (let each = cluster.pop(); each; each = cluster.pop()) {
      each.lanes = lanes;
      each.until = Math.min(each.until, lanes);
    }
    lanes = 0;
  };

  for (const each of laid) {
    if (ends.allFree(each.start)) closeCluster();
    each.lane = ends.firstFree(each.start);
    each.until = ends.nextTaken(each.lane, each.start) ?? laid.length;
    // Every lane before this one is taken, so only the nearest item could have widened into it.
    const neighbour = each.lane > 0 && lastInLane[each.lane - 1];
    if (neighbour) neighbour.until = each.lane;
    ends.set(each.lane, each.end);
    lastInLane[each.lane] = each;
    lanes = Math.max(lanes, each.lane + 1);
    cluster.push(each);
  }
  closeCluster();
  return laid;
}
