import { i18n } from '@Locales/i18n';
import { hoursFrom } from '@Planning/capacity';
import { type Arrangement, fitIntoGaps } from '@Planning/fit';
import { isTimed, planOf, totalMinutes } from '@Planning/plan';
import { extendedEstimate, minutesGone } from '@Planning/progress';
import { replanFromNow } from '@Planning/replan';
import type { Task, WorkingHours } from '@Types/model';
import type { Day, Span } from '@Types/time';

import { afterCalendarRead, eventsOn, useCalendarStore } from './calendarStore';
import { changeTasks, type TaskDecision } from './taskChanges';

/** Told where the first block that was placed starts, once it is stored. */
export type OnArranged = (firstStartMin: number) => void;

interface DayToArrange {
  plan: Task[];
  events: Span[];
  hours: WorkingHours;
  /** The first minute of the day that is not in the past. */
  from: number;
}

interface Outcome extends Arrangement {
  message: string;
  /** Why there was no room for the unplaced tasks. */
  reason: string;
}

function whatDidNotFit(unplaced: readonly Task[]): string {
  const [first, second] = unplaced;
  const minutes = totalMinutes(unplaced);
  return first && !second
    ? i18n.t('arrange.taskLeft', { title: first.title, minutes })
    : i18n.t('arrange.tasksLeft', { count: unplaced.length, minutes });
}

function decisionOf({ placed, unplaced, message, reason }: Outcome): TaskDecision {
  const sentences = unplaced.length > 0 ? [whatDidNotFit(unplaced), reason] : [];
  if (useCalendarStore.getState().failed) sentences.push(i18n.t('capacity.eventsMissing'));
  return {
    patches: [
      ...placed.map(({ id, startMin }) => ({ id, startMin })),
      ...unplaced.filter(isTimed).map(({ id }) => ({ id, startMin: null })),
    ],
    toast: { message, detail: sentences.join('\n') },
  };
}

async function arrange(day: Day, onArranged: OnArranged, solve: (day: DayToArrange) => Outcome) {
  await afterCalendarRead();
  let starts: number[] = [];
  const stored = await changeTasks(({ data, now }) => {
    const events = eventsOn(useCalendarStore.getState(), day);
    if (!events) return { toast: { message: i18n.t('arrange.stillReading') } };
    const outcome = solve({
      plan: planOf(data.tasks, day),
      events: events.timed,
      hours: data.settings,
      from: minutesGone(day, now),
    });
    starts = outcome.placed.map(({ startMin }) => startMin);
    return decisionOf(outcome);
  });
  if (stored && starts.length > 0) onArranged(Math.min(...starts));
  return stored;
}

export const fitDay = (day: Day, onArranged: OnArranged) =>
  arrange(day, onArranged, ({ plan, events, hours, from }) => {
    const fit = fitIntoGaps(plan, events, hoursFrom(hours, from));
    const count = fit.placed.length;
    const idle = fit.unplaced.length > 0 ? 'arrange.noneFitted' : 'arrange.nothingToFit';
    const full = fit.longestGapLeft > 0 ? 'arrange.longestGap' : 'arrange.noGap';
    return {
      ...fit,
      message: count > 0 ? i18n.t('arrange.fitted', { count }) : i18n.t(idle),
      reason: i18n.t(from < hours.dayEndMin ? full : 'arrange.hoursOver', {
        minutes: fit.longestGapLeft,
      }),
    };
  });

export const replanDay = (day: Day, onArranged: OnArranged) =>
  arrange(day, onArranged, ({ plan, events, hours, from }) => {
    const replan = replanFromNow(plan, events, { start: from, end: hours.dayEndMin });
    const count = replan.placed.length;
    const idle = replan.unplaced.length > 0 ? 'arrange.noneMoved' : 'arrange.onTrack';
    return {
      ...replan,
      message: count > 0 ? i18n.t('arrange.moved', { count }) : i18n.t(idle),
      reason: i18n.t(from < hours.dayEndMin ? 'arrange.noLaterGap' : 'arrange.hoursOver'),
    };
  });

/** It reads the estimate in its turn, so that two quick taps both count. */
export const extendBlock = (id: string) =>
  changeTasks(({ data }) => {
    const task = data.tasks.find((each) => each.id === id);
    if (!task || !isTimed(task)) return {};
    const estimateMin = extendedEstimate(task);
    return {
      patches: [{ id, estimateMin }],
      toast: { message: i18n.t('toast.resized', { minutes: estimateMin }) },
    };
  });
