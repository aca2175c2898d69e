import { TODAY } from './moment';

/** Where acceptance check 2 starts. */
export const THREE_TASKS = {
  calendar: { permission: 'denied' as const },
  data: {
    settings: { dayStartMin: 540, dayEndMin: 1020 },
    tasks: [
      { id: 'Short', estimateMin: 30 },
      { id: 'Medium', estimateMin: 60 },
      { id: 'Long', estimateMin: 90 },
    ],
  },
};

/** Where acceptance check 3 starts. */
export const THREE_PLANNED = {
  ...THREE_TASKS,
  data: {
    ...THREE_TASKS.data,
    tasks: [
      ...THREE_TASKS.data.tasks.map((task) => ({ ...task, plannedDate: TODAY })),
      { id: 'Huge', estimateMin: 400 },
    ],
  },
};
