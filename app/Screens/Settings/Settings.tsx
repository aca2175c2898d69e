import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DataGroup } from './Components/DataGroup';
import { DayGroup } from './Components/DayGroup';
import { DisplayGroup } from './Components/DisplayGroup';
import { SmallPrint } from './Components/SmallPrint';
import { useSheet } from './styles';

export function Settings() {
  const { t } = useTranslation();
  const styles = useSheet();
  return (
    <Page>
      <PageHeader back title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <DayGroup />
        <DisplayGroup />
        <DataGroup />
        <SmallPrint />
      </ScrollView>
    </Page>
  );
}
