import { GUTTER, RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useOverlay } from '@Hooks/useOverlay';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { ButtonRow } from '../Controls/ButtonRow';
import { Fade } from '../Fade';
import { Backdrop } from './Backdrop';

interface DialogProps {
  title: string;
  children: ReactNode;
  /** Wide buttons, which stay in view while the rest scrolls. */
  buttons: ReactNode;
}

/** A centred card for a question or a short form. Open it with `openOverlay` or `askOverlay`. */
export function Dialog({ title, children, buttons }: DialogProps) {
  const styles = useSheet();
  const { closing } = useOverlay();
  return (
    <Backdrop title={title}>
      <SafeAreaView style={styles.centre}>
        <Fade hidden={closing} style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            <AppText role="heading" size={20}>
              {title}
            </AppText>
            {children}
          </ScrollView>
          <ButtonRow style={styles.buttons}>{buttons}</ButtonRow>
        </Fade>
      </SafeAreaView>
    </Backdrop>
  );
}

const useSheet = themedStyles((colors) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  body: { gap: GUTTER, padding: 18 },
  buttons: { padding: 18, paddingTop: 2 },
}));
