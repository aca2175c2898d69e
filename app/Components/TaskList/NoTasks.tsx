import { useKeyboardShown } from '@Hooks/useKeyboardShown';
import { announce } from '@Services/announce';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import { LensDrawing } from '../Drawings/LensDrawing';
import { TrayDrawing } from '../Drawings/TrayDrawing';
import { EmptyState } from '../Layout/EmptyState';

interface NoTasksProps {
  list: 'backlog' | 'finder';
  /** There are tasks, and the filter hides them all. */
  filtered: boolean;
  onCreate(): void;
  onClear(): void;
}

export function NoTasks({ list, filtered, onCreate, onClear }: NoTasksProps) {
  const { t } = useTranslation();
  const typing = useKeyboardShown();
  useEffect(() => {
    if (filtered) announce(t('filters.noMatches'));
  }, [filtered, t]);
  return (
    <EmptyState
      drawing={!typing && (filtered ? <LensDrawing /> : <TrayDrawing />)}
      title={t(filtered ? 'filters.noMatches' : `${list}.empty`)}
      hint={t(filtered ? 'filters.noMatchesHint' : `${list}.emptyHint`)}
    >
      <Button
        glow
        shape="pill"
        icon="add"
        title={t(filtered ? 'filters.create' : 'task.new')}
        testID={`${list}-add`}
        onPress={onCreate}
      />
      {filtered && (
        <Button
          kind="link"
          title={t('filters.clearAll')}
          testID={`${list}-clear`}
          onPress={onClear}
        />
      )}
    </EmptyState>
  );
}
