import type { OnArranged } from '@Stores/arrangeActions';
import type { CalendarEvent } from '@Types/calendar';
import type { Task } from '@Types/model';
import type { Day } from '@Types/time';

export interface ArrangeProps {
  day: Day;
  onArranged: OnArranged;
}

export interface DayEventsProps {
  day: Day;
  onOpenEvent(event: CalendarEvent): void;
}

export interface DayPlanProps {
  day: Day;
  plan: readonly Task[];
}
