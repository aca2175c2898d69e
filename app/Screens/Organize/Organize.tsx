import { IconButton } from '@Components/Controls/IconButton';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import { ReorderScrollView } from '@Components/Reorder/ReorderScrollView';
import { useWindow } from '@Hooks/useWindow';
import { useNavigation } from '@react-navigation/native';
import { useDataStore } from '@Stores/dataStore';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupSection } from './Components/GroupSection';
import { SingleColumn } from './Components/SingleColumn';
import { useSheet } from './styles';

export function Organize() {
  const { t } = useTranslation();
  const styles = useSheet();
  const navigation = useNavigation();
  const rowCount = useDataStore(
    ({ areas, projects, tags }) => areas.length + projects.length + tags.length,
  );
  const split = useWindow().wide && rowCount > 0;
  return (
    <Page tab full={split}>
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
      {split ? (
        <View style={styles.columns}>
          <ReorderScrollView contentContainerStyle={styles.content}>
            <GroupSection table="areas" />
            <GroupSection table="projects" />
          </ReorderScrollView>
          <ReorderScrollView contentContainerStyle={styles.content}>
            <GroupSection table="tags" />
          </ReorderScrollView>
        </View>
      ) : (
        <SingleColumn rowCount={rowCount} />
      )}
    </Page>
  );
}
