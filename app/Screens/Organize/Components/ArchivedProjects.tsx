import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { useDataStore } from '@Stores/dataStore';
import { restoreProject } from '@Stores/organizeActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useSheet } from '../styles';
import { GroupRow } from './GroupRow';

export function ArchivedProjects() {
  const { t } = useTranslation();
  const styles = useSheet();
  const [open, setOpen] = useState(false);
  const projects = useDataStore(
    useShallow((data) => data.projects.filter((each) => each.archived)),
  );
  if (projects.length === 0) return null;
  const title = t('organize.archivedCount', { count: projects.length });
  return (
    <View style={styles.archive}>
      <Touchable
        label={title}
        aria-expanded={open}
        testID="archived-projects"
        onPress={() => setOpen(!open)}
        style={styles.archiveToggle}
      >
        <Icon name="archive-outline" size={18} tone="secondary" />
        <AppText size={14} tone="secondary" style={styles.fill}>
          {title}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Touchable>
      {open &&
        projects.map((project) => (
          <GroupRow key={project.id} table="projects" row={project}>
            <IconButton
              bare
              icon="arrow-undo-outline"
              tone="actionText"
              label={t('common.restoreNamed', { name: project.name })}
              onPress={() => void restoreProject(project.id)}
            />
          </GroupRow>
        ))}
    </View>
  );
}
