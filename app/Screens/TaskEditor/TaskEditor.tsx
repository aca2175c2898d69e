import { Button } from '@Components/Controls/Button';
import { BricksDrawing } from '@Components/Drawings/BricksDrawing';
import { EmptyState } from '@Components/Layout/EmptyState';
import { Page } from '@Components/Layout/Page';
import { PageHeader } from '@Components/Layout/PageHeader';
import type { StackProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';

import { NewTask } from './Components/NewTask';
import { StoredTask } from './Components/StoredTask';
import { useOpenedTask } from './hooks/useOpenedTask';

function OpenedTask({ id, onLeave }: { id: string; onLeave(): void }) {
  const { t } = useTranslation();
  const task = useOpenedTask(id);
  if (task) return <StoredTask task={task} />;
  return (
    <Page>
      <PageHeader back title={t('editor.heading')} />
      {task === null && (
        <EmptyState
          drawing={<BricksDrawing />}
          title={t('editor.goneTitle')}
          hint={t('editor.goneHint')}
        >
          <Button shape="pill" title={t('common.close')} onPress={onLeave} />
        </EmptyState>
      )}
    </Page>
  );
}

export function TaskEditor({ route, navigation }: StackProps<'TaskEditor'>) {
  const { taskId, preset } = route.params;
  if (taskId === undefined) return <NewTask preset={preset} />;
  return <OpenedTask key={taskId} id={taskId} onLeave={() => navigation.goBack()} />;
}
