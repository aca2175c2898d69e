import { ESTIMATE } from '@Constants/Limits';
import type { Settings, TaskFields, WeekStart } from '@Types/model';

export const firstSettings = (weekStart: WeekStart): Settings => ({
  dayStartMin: 540,
  dayEndMin: 1080,
  calendarIds: [],
  calendarsChosen: false,
  calendarPrompted: false,
  language: 'system',
  weekStart,
  appearance: 'system',
  lastBackupAt: null,
});

export const BLANK_TASK: TaskFields = {
  title: '',
  notes: '',
  projectId: null,
  tagIds: [],
  estimateMin: ESTIMATE.initial,
  plannedDate: null,
  startMin: null,
};
