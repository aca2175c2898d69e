import { themedStyles } from '@Hooks/themedStyles';
import { useOverlay } from '@Hooks/useOverlay';
import { dismissTopOverlay } from '@Stores/overlayStore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Fade } from '../Fade';
import { AboveKeyboard } from '../Layout/AboveKeyboard';

/** The dimmed ground of a sheet or dialog. Its children fill the room above the keyboard. */
export function Backdrop({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useSheet();
  const { closing } = useOverlay();
  return (
    <View
      role="dialog"
      aria-modal={!closing}
      aria-label={title}
      onAccessibilityEscape={dismissTopOverlay}
      style={StyleSheet.absoluteFill}
    >
      <Fade hidden={closing} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          tabIndex={-1}
          onPress={dismissTopOverlay}
          style={styles.scrim}
        />
      </Fade>
      <AboveKeyboard style={styles.room}>
        <View style={styles.room}>{children}</View>
      </AboveKeyboard>
    </View>
  );
}

const useSheet = themedStyles((colors) => ({
  scrim: { flex: 1, cursor: 'auto', backgroundColor: colors.scrim },
  room: { flex: 1, pointerEvents: 'box-none' },
}));
