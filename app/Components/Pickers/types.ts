import type { Day } from '@Types/time';

export interface ChooserProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** Each resolves to null when the user cancels. */
export interface Pickers {
  day(title: string, initial: Day): Promise<Day | null>;
  /** In minutes from midnight. */
  time(title: string, initial: number): Promise<number | null>;
}
