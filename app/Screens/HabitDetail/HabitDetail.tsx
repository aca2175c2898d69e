import { HabitOverview } from '@Components/Habit/HabitOverview';
import { WithHabitLogs } from '@Components/Habit/WithHabitLogs';
import { Page } from '@Components/Layout/Page';
import type { StackProps } from '@Types/navigation';

export function HabitDetail({ navigation, route }: StackProps<'HabitDetail'>) {
  // A double tap asks twice, and must not also close the screen beneath.
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <Page>
      <WithHabitLogs>
        {(logs) => {
          const log = logs.find(({ habit }) => habit.id === route.params.habitId);
          return log && <HabitOverview log={log} onLeave={leave} />;
        }}
      </WithHabitLogs>
    </Page>
  );
}
