import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TaskFields } from './model';

export type TabParams = {
  Today: undefined;
  Timeline: undefined;
  Backlog: undefined;
  Habits: undefined;
  Organize: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `taskId` it makes a task, starting from `preset`. */
  TaskEditor: { taskId?: string; preset?: Partial<TaskFields> };
  DoneTasks: undefined;
  HabitDetail: { habitId: string };
  HabitEditor: { habitId?: string };
  ArchivedHabits: undefined;
  Settings: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
