import type { BacklogGroup } from '@Planning/backlog';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';

interface GroupHeadingProps {
  group: BacklogGroup;
  collapsed: boolean;
  onPress(): void;
}

export function GroupHeading({ group, collapsed, onPress }: GroupHeadingProps) {
  const { t } = useTranslation();
  const { area, project, tasks } = group;
  const path = area ? `${area.name} › ` : '';
  const name = project?.archived
    ? t('backlog.archived', { name: project.name })
    : (project?.name ?? t('common.inbox'));
  return (
    <Touchable
      label={t('backlog.group', { name: path + name, count: tasks.length })}
      aria-expanded={!collapsed}
      testID={`backlog-group-${project?.id ?? 'inbox'}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText size={18} style={styles.name}>
        <AppText size={18} tone="secondary">
          {path}
        </AppText>
        {name}
      </AppText>
      <AppText size={14} tone="secondary">
        {tasks.length}
      </AppText>
      <Icon name={collapsed ? 'chevron-forward' : 'chevron-down'} size={16} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 6 },
  name: { flex: 1 },
});
