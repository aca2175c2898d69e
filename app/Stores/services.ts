import type { CalendarSource } from '@Services/CalendarSource';
import type { Repository } from '@Storage/Repository';
import type { Settings } from '@Types/model';

/** What the entry point hands to the app. */
export interface AppServices {
  openRepository(firstSettings: Settings): Promise<Repository>;
  calendar: CalendarSource;
}

interface OpenServices {
  repository: Repository;
  calendar: CalendarSource;
}

let open: OpenServices | undefined;

export function provideServices(next: OpenServices): void {
  open = next;
}

/** Each session has its own object, so slow work can tell that it has been outlived. */
export function services(): OpenServices {
  if (!open) throw new Error('The session has not started');
  return open;
}
