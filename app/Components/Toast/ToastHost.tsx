import { GUTTER } from '@Constants/Layout';
import { useKeyboardShown } from '@Hooks/useKeyboardShown';
import { useWindow } from '@Hooks/useWindow';
import { topOverlay, useOverlayStore } from '@Stores/overlayStore';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeptClear } from './KeepClear';
import { berthAmong } from './placement';
import { ToastCard } from './ToastCard';

const LEAST_WIDTH = 300;

/**
 * Toasts stand low, in reach of a thumb and clear of the header and of every `KeepClear`. While a
 * sheet, a dialog or the keyboard has the foot of the window, they stand at the top.
 */
export function ToastHost() {
  const window = useWindow();
  const { top, ...free } = useSafeAreaInsets();
  const controls = useKeptClear((state) => state.boxes);
  const typing = useKeyboardShown();
  const raised = useOverlayStore((state) => topOverlay(state) !== undefined) || typing;
  const berth = raised ? free : berthAmong(controls, window, free, LEAST_WIDTH * window.textScale);
  return (
    <View role="status" style={[styles.host, { top, ...berth }]}>
      {/* The library's own animation drops a toast that arrives while another is leaving. */}
      <FlashMessage
        position={raised ? 'top' : 'bottom'}
        animated={false}
        autoHide={false}
        MessageComponent={ToastCard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    marginHorizontal: GUTTER - 4,
    marginTop: 6,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
