import { confirm } from '@Components/Overlays/confirm';
import { useSettings } from '@Hooks/useData';
import { chooseBackup, eraseEverything, saveBackup, useBackupStore } from '@Stores/backupActions';
import { openOverlay } from '@Stores/overlayStore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWhen } from '../hooks/useWhen';
import { PreferenceRow } from './PreferenceRow';
import { RefusalDialog } from './RefusalDialog';
import { RestoreDialog } from './RestoreDialog';
import { RowGroup } from './RowGroup';

async function offerRestore() {
  const chosen = await chooseBackup();
  if (!chosen) return;
  if ('cause' in chosen)
    openOverlay(<RefusalDialog refusal={chosen} onChooseAgain={offerRestore} />);
  else openOverlay(<RestoreDialog {...chosen} />);
}

export function DataGroup() {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const job = useBackupStore((state) => state.job);
  const [erasing, setErasing] = useState(false);
  const when = useWhen();
  const lastSaved = lastBackupAt === null ? null : when(lastBackupAt);
  const backupStatus = lastSaved ? t('backup.last', lastSaved) : t('backup.never');

  const offerErase = async () => {
    const agreed = await confirm({
      title: t('erase.question'),
      message: lastSaved ? t('erase.warning', lastSaved) : t('erase.warningNoBackup'),
      action: t('erase.confirm'),
      danger: true,
    });
    if (!agreed) return;
    setErasing(true);
    await eraseEverything();
    setErasing(false);
  };

  return (
    <RowGroup title={t('settings.groups.data')}>
      <PreferenceRow
        icon="download-outline"
        title={t('backup.title')}
        detail={job === 'saving' ? t('backup.saving') : backupStatus}
        busy={job === 'saving'}
        testID="settings-backup"
        onPress={saveBackup}
      />
      <PreferenceRow
        icon="folder-open-outline"
        title={t('restore.title')}
        detail={t(job === 'reading' ? 'restore.reading' : 'restore.hint')}
        busy={job === 'reading'}
        testID="settings-restore"
        onPress={offerRestore}
      />
      <PreferenceRow
        danger
        icon="trash-outline"
        title={t('erase.title')}
        detail={t(erasing ? 'erase.working' : 'erase.hint')}
        busy={erasing}
        testID="settings-erase"
        onPress={offerErase}
      />
    </RowGroup>
  );
}
