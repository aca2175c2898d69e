import { GUTTER, RADIUS } from '@Constants/Layout';
import { PALETTES } from '@Constants/Palette';
import { themedStyles } from '@Hooks/themedStyles';
import { hideToast } from '@Stores/toast';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlashMessage, { type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Touchable } from './Controls/Touchable';
import { Fade } from './Fade';
import { Icon } from './Icon';

function ToastCard({
  message: { message, description, type, onPress: undo },
}: {
  message: MessageOptions;
}) {
  const { t } = useTranslation();
  const styles = useSheet();
  const failed = type === 'danger';
  return (
    <Fade testID="toast" style={[styles.card, failed && styles.failed]}>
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
          onPress={() => {
            hideToast();
            undo();
          }}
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

/** Toasts sit at the top, where they cover neither the tray nor the tab bar. */
export function ToastHost() {
  const styles = useSheet();
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.host, { top: top + 6 }]}>
      {/* The library's own animation drops a toast that arrives while another is leaving. */}
      <FlashMessage animated={false} MessageComponent={ToastCard} />
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: GUTTER - 4,
    right: GUTTER - 4,
    bottom: 0,
    pointerEvents: 'box-none',
  },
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
  undo: { textAlign: 'center' },
  dismiss: { alignItems: 'center', marginLeft: -8 },
}));
