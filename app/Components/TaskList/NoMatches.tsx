import { useKeyboardShown } from '@Hooks/useKeyboardShown';
import { useTranslation } from 'react-i18next';

import { Button } from '../Controls/Button';
import { LensDrawing } from '../Drawings/LensDrawing';
import { EmptyState } from '../Layout/EmptyState';

interface NoMatchesProps {
  onCreate(): void;
  onClear(): void;
  /** The start of each button's `testID`. */
  testID: string;
}

export function NoMatches({ onCreate, onClear, testID }: NoMatchesProps) {
  const { t } = useTranslation();
  const typing = useKeyboardShown();
  return (
    <EmptyState
      drawing={!typing && <LensDrawing />}
      title={t('filters.noMatches')}
      hint={t('filters.noMatchesHint')}
    >
      <Button
        shape="pill"
        icon="add"
        title={t('filters.create')}
        testID={`${testID}-create`}
        onPress={onCreate}
      />
      <Button
        kind="link"
        title={t('filters.clearAll')}
        testID={`${testID}-clear`}
        onPress={onClear}
      />
    </EmptyState>
  );
}
