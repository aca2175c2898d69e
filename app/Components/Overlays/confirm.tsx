import { useOverlay } from '@Hooks/useOverlay';
import { askOverlay } from '@Stores/overlayStore';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Button } from '../Controls/Button';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  message: string;
  /** The title of the button that agrees. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

function Confirmation({
  title,
  message,
  action,
  cancel,
  danger,
  onAgree,
}: Question & { onAgree(): void }) {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const agree = () => {
    onAgree();
    close();
  };
  return (
    <Dialog
      title={title}
      buttons={
        <>
          <Button
            kind="secondary"
            title={cancel ?? t('common.cancel')}
            onPress={close}
            testID="confirm-cancel"
          />
          <Button
            kind={danger ? 'danger' : 'primary'}
            title={action}
            onPress={agree}
            testID="confirm-agree"
          />
        </>
      }
    >
      <AppText tone="secondary" weight="regular">
        {message}
      </AppText>
    </Dialog>
  );
}

export async function confirm(question: Question): Promise<boolean> {
  const agreed = await askOverlay<true>((answer) => (
    <Confirmation {...question} onAgree={() => answer(true)} />
  ));
  return agreed ?? false;
}
