import { i18n } from '@Locales/i18n';
import { announceStatus } from '@Services/announce';
import { hideMessage, showMessage } from 'react-native-flash-message';

export interface Toast {
  message: string;
  detail?: string;
  failed?: boolean;
  onUndo?: () => void;
}

const GLANCE_MS = 2500;
const READ_MS = 6000;

export function showToast({ message, detail, failed, onUndo }: Toast): void {
  showMessage({
    message,
    description: detail,
    type: failed ? 'danger' : 'default',
    duration: detail || failed || onUndo ? READ_MS : GLANCE_MS,
    onPress: onUndo,
  });
  announceStatus(detail ? `${message}\n${detail}` : message);
}

export const hideToast = hideMessage;

export const showWriteFailure = (onUndo?: Toast['onUndo']): void =>
  showToast({
    message: i18n.t('toast.writeFailed'),
    detail: i18n.t('toast.nothingChanged'),
    failed: true,
    onUndo,
  });

export const showReadFailure = (): void =>
  showToast({ message: i18n.t('toast.readFailed'), failed: true });
