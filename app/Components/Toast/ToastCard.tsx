import { GUTTER, RADIUS } from '@Constants/Layout';
import { PALETTES } from '@Constants/Palette';
import { themedStyles } from '@Hooks/themedStyles';
import { isStepping, onUndoKey } from '@Services/stepwiseInput';
import { hideToast } from '@Stores/toast';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MessageOptions } from 'react-native-flash-message';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { Fade } from '../Fade';
import { Icon } from '../Icon';

/** How much longer Undo waits for a keyboard or a screen reader. */
const REACH_MS = 24_000;

function takeBack({ onPress }: MessageOptions) {
  hideToast();
  onPress?.();
}

/** Hides the toast in time. The handlers hold it while the pointer or the focus is on it. */
function useLifetime(toast: MessageOptions) {
  const [held, setHeld] = useState(false);
  const [stepping, setStepping] = useState(false);
  useEffect(() => {
    if (!toast.onPress) return undefined;
    void isStepping().then(setStepping);
    return onUndoKey(() => takeBack(toast));
  }, [toast]);
  useEffect(() => {
    if (held) return undefined;
    const { duration = 0, onPress } = toast;
    const timer = setTimeout(hideToast, duration + (onPress && stepping ? REACH_MS : 0));
    return () => clearTimeout(timer);
  }, [toast, held, stepping]);
  const hold = () => setHeld(true);
  const release = () => setHeld(false);
  return { onFocus: hold, onBlur: release, onPointerEnter: hold, onPointerLeave: release };
}

export function ToastCard({ message: toast }: { message: MessageOptions }) {
  const { message, description, type, onPress: undo } = toast;
  const holding = useLifetime(toast);
  const { t } = useTranslation();
  const styles = useSheet();
  const failed = type === 'danger';
  return (
    <Fade {...holding} testID="toast" style={[styles.card, failed && styles.failed]}>
      {failed && <Icon name="alert-circle" tone="onFill" />}
      <View style={styles.words}>
        <AppText size={14} tone="onFill">
          {message}
        </AppText>
        {description ? (
          <AppText size={12} tone="onFill" weight="regular">
            {description}
          </AppText>
        ) : null}
      </View>
      {undo && (
        <Touchable
          label={t('common.undo')}
          testID="undo"
          aria-keyshortcuts="Control+Z Meta+Z"
          onPress={() => takeBack(toast)}
        >
          <AppText
            size={14}
            weight="semibold"
            color={PALETTES.dark[failed ? 'onFill' : 'actionText']}
            style={styles.undo}
          >
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
      <Touchable label={t('toast.dismiss')} onPress={() => hideToast()} style={styles.dismiss}>
        <Icon name="close" size={18} tone="onFill" />
      </Touchable>
    </Fade>
  );
}

const useSheet = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 460,
    minHeight: 48,
    paddingLeft: GUTTER,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: colors.shadow,
  },
  failed: { backgroundColor: colors.danger },
  words: { flex: 1, paddingVertical: 7 },
  undo: { textAlign: 'center', paddingHorizontal: 6 },
  dismiss: { alignItems: 'center', marginLeft: -8 },
}));
