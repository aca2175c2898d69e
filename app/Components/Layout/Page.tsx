import { COLUMN_WIDTH } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AboveKeyboard } from './AboveKeyboard';

interface PageProps {
  children: ReactNode;
  /** A tab's page stands on the tab bar, which already clears the home bar. */
  tab?: boolean;
  /** Takes the whole width of a wide window, in place of a centred column. */
  full?: boolean;
}

/** A screen's ground, clear of the system's bars and the keyboard. It adds no gutter. */
export function Page({ children, tab, full }: PageProps) {
  const styles = useSheet();
  return (
    <AboveKeyboard style={styles.page}>
      <SafeAreaView edges={tab ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        <View role="main" style={[styles.fill, !full && styles.column]}>
          {children}
        </View>
      </SafeAreaView>
    </AboveKeyboard>
  );
}

const useSheet = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
}));
