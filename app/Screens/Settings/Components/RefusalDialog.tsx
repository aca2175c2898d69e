import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { FieldError } from '@Components/Forms/Field';
import { Dialog } from '@Components/Overlays/Dialog';
import { APP_NAME } from '@Constants/Brand';
import { useOverlay } from '@Hooks/useOverlay';
import { readProblem } from '@Planning/problems';
import { MAX_BACKUP_MB, type Refusal } from '@Storage/backupFormat';
import { useTranslation } from 'react-i18next';

interface RefusalDialogProps {
  refusal: Refusal;
  onChooseAgain(): void;
}

export function RefusalDialog({ refusal, onChooseAgain }: RefusalDialogProps) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const problem = ('problem' in refusal && refusal.problem) || '';
  const id = 'id' in refusal ? refusal.id : undefined;
  const chooseAgain = () => {
    close();
    onChooseAgain();
  };

  return (
    <Dialog
      title={t('restore.refused')}
      buttons={
        <>
          <Button kind="secondary" title={t('common.cancel')} onPress={close} />
          <Button title={t('restore.chooseAnother')} testID="restore-again" onPress={chooseAgain} />
        </>
      }
    >
      <AppText weight="regular">
        {t(`restore.causes.${refusal.cause}`, { ...refusal, app: APP_NAME, max: MAX_BACKUP_MB })}
      </AppText>
      {readProblem(problem).code !== 'invalid' && <FieldError error={problem} />}
      {id !== undefined && (
        <AppText selectable size={14} tone="secondary" weight="regular">
          {t('restore.rowId', { id })}
        </AppText>
      )}
      <AppText size={14} tone="secondary" weight="regular">
        {t('restore.unchanged')}
      </AppText>
    </Dialog>
  );
}
