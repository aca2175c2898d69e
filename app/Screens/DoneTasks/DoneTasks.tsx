import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';

export function DoneTasks() {
  return (
    <Page>
      <PageHeader back />
    </Page>
  );
}
