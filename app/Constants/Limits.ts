export const DAY_MINUTES = 1440;
export const SLOT_MINUTES = 15;
export const LAST_START = DAY_MINUTES - SLOT_MINUTES;

export const ESTIMATE = { min: 5, max: 720, initial: 30 } as const;

/** In code points. */
export const MAX_LENGTH = {
  area: 40,
  project: 60,
  tag: 24,
  habit: 60,
  title: 200,
  notes: 20_000,
} as const;
