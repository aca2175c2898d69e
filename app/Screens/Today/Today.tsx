import { CapacityCard } from '@Components/Capacity/CapacityCard';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { TaskCard } from '@Components/TaskCard/TaskCard';
import { TaskMenuButton } from '@Components/TaskCard/TaskMenuButton';
import { APP_NAME } from '@Constants/Brand';
import { CARD_GAP, GUTTER } from '@Constants/Layout';
import { usePlan, useSelectedDay } from '@Hooks/useDay';
import { ScrollView } from 'react-native';

export function Today() {
  const day = useSelectedDay();
  const plan = usePlan(day);
  return (
    <Page tab>
      <PageHeader title={APP_NAME} />
      <ScrollView contentContainerStyle={{ gap: CARD_GAP, padding: GUTTER }}>
        <CapacityCard day={day} plan={plan} testID="capacity" />
        {plan.map((task) => (
          <TaskCard key={task.id} task={task} showProject>
            <TaskMenuButton task={task} />
          </TaskCard>
        ))}
      </ScrollView>
    </Page>
  );
}
