import { IconButton } from '@Components/Controls/IconButton';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function Organize() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page tab>
      <PageHeader
        title={t('tabs.organize')}
        right={
          <IconButton
            icon="settings-outline"
            label={t('organize.settings')}
            testID="open-settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
    </Page>
  );
}
