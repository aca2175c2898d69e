import { Button } from '@Components/Controls/Button';
import { Fade } from '@Components/Fade';
import { EmptyState } from '@Components/Layout/EmptyState';
import { Page } from '@Components/Layout/Page';
import { APP_NAME } from '@Constants/Brand';
import { announce } from '@Services/announce';
import { saveBackup, useBackupStore } from '@Stores/backupActions';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FaultDrawing } from './Components/FaultDrawing';
import { styles } from './styles';
import type { FaultKind } from './types';

/** Stands in for the whole app when it cannot go on. It never offers to wipe anything. */
export function Fault({ kind, onRetry }: { kind: FaultKind; onRetry(): void }) {
  const { t } = useTranslation();
  const saving = useBackupStore(({ job }) => job === 'saving');
  const title = t(`fault.${kind}.title`, { app: APP_NAME });
  useEffect(() => announce(title), [title]);

  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <Fade testID={`fault-${kind}`} style={styles.column}>
          <EmptyState
            drawing={<FaultDrawing kind={kind} />}
            title={title}
            level={1}
            hint={t(`fault.${kind}.hint`, { app: APP_NAME })}
          >
            <Button
              glow
              shape="pill"
              icon="refresh"
              title={t('common.retry')}
              testID="fault-retry"
              onPress={onRetry}
            />
            {/* Storage is still open, so even a crash on every launch cannot lock the data in. */}
            {kind === 'crashed' && (
              <Button
                kind="link"
                title={t(saving ? 'backup.saving' : 'backup.title')}
                onPress={saveBackup}
              />
            )}
          </EmptyState>
        </Fade>
      </ScrollView>
    </Page>
  );
}
