import { WithHabitLogs } from '@Components/Habit/WithHabitLogs';
import { Page } from '@Components/Layout/Page';
import type { StackProps } from '@Types/navigation';

import { HabitForm } from './Components/HabitForm';

export function HabitEditor({ route }: StackProps<'HabitEditor'>) {
  return (
    <Page>
      <WithHabitLogs>
        {(logs) => <HabitForm log={logs.find(({ habit }) => habit.id === route.params.habitId)} />}
      </WithHabitLogs>
    </Page>
  );
}
