import { useOverlay } from '@Hooks/useOverlay';
import { i18n } from '@Locales/i18n';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { amendOverlay } from '@Stores/overlayStore';
import { useEffect, useRef } from 'react';

import { confirm } from '../Overlays/confirm';

const confirmDiscard = () =>
  confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    action: i18n.t('discard.confirm'),
    cancel: i18n.t('discard.keep'),
    danger: true,
  });

/** Asks before an edited screen is left. The result leaves without asking, and only once. */
export function useScreenGuard(edited: boolean): () => void {
  const navigation = useNavigation();
  const leaving = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    if (leaving.current) return;
    leaving.current = true;
    navigation.goBack();
  };
}

/** Asks before an edited sheet or dialog is dismissed. */
export function useOverlayGuard(edited: boolean): void {
  const { id } = useOverlay();
  useEffect(
    () => amendOverlay(id, { mayDismiss: edited ? confirmDiscard : undefined }),
    [id, edited],
  );
}
