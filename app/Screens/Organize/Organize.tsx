import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { useTranslation } from 'react-i18next';

export function Organize() {
  const { t } = useTranslation();
  return (
    <Page tab>
      <PageHeader title={t('tabs.organize')} />
    </Page>
  );
}
