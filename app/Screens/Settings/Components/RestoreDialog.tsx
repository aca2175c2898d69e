import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Dialog } from '@Components/Overlays/Dialog';
import { useOverlay } from '@Hooks/useOverlay';
import { restoreBackup, type RestoreOffer } from '@Stores/backupActions';
import { amendOverlay } from '@Stores/overlayStore';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWhen } from '../hooks/useWhen';
import { RestoreCounts } from './RestoreCounts';

/** It stays open while it works, so that nothing is edited that is about to be replaced. */
export function RestoreDialog(offer: RestoreOffer) {
  const { t } = useTranslation();
  const { id, close } = useOverlay();
  const when = useWhen();
  const [working, setWorking] = useState(false);
  useEffect(() => amendOverlay(id, { mayDismiss: async () => !working }), [id, working]);

  const restore = async () => {
    setWorking(true);
    if (!(await restoreBackup(offer.backup))) setWorking(false);
  };

  return (
    <Dialog
      title={t('restore.question')}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} disabled={working} onPress={close} />
          <Button
            kind="danger"
            title={t(working ? 'restore.working' : 'restore.confirm')}
            disabled={working}
            testID="restore-agree"
            onPress={restore}
          />
        </>
      }
    >
      <AppText tone="secondary" weight="regular">
        {t('restore.savedAt', when(offer.backup.savedAt))}
      </AppText>
      <RestoreCounts {...offer} />
      <AppText weight="regular">{t('restore.warning')}</AppText>
    </Dialog>
  );
}
