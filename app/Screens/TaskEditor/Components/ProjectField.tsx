import { AppText } from '@Components/AppText';
import { Dot } from '@Components/Dot';
import { ChoiceBox } from '@Components/Forms/ChoiceBox';
import { Icon } from '@Components/Icon';
import { chooseProject } from '@Components/Pickers/chooseProject';
import { useProject, useProjectTint } from '@Hooks/useData';
import { useDataStore } from '@Stores/dataStore';
import type { TaskFields } from '@Types/model';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { styles } from '../styles';

export function ProjectField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<TaskFields, 'projectId'>({ name: 'projectId' }).field;
  const project = useProject(value);
  const area = useDataStore((data) => data.areas.find(({ id }) => id === project?.areaId));
  const name = project?.name ?? t('common.inbox');
  const shown = project?.archived ? t('backlog.archived', { name }) : name;
  const path = area ? `${area.name} › ` : '';
  return (
    <ChoiceBox
      label={t('editor.project')}
      spoken={path + shown}
      testID="task-project"
      onPress={() => chooseProject(t('editor.project'), value, onChange)}
    >
      <Dot color={useProjectTint(value).solid} />
      <AppText style={styles.fill}>
        <AppText tone="secondary">{path}</AppText>
        {shown}
      </AppText>
      <Icon name="chevron-down" />
    </ChoiceBox>
  );
}
