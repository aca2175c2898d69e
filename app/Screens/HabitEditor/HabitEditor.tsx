import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';

export function HabitEditor() {
  return (
    <Page>
      <PageHeader back />
    </Page>
  );
}
