import { CARD_GAP, COLUMN_WIDTH, DURATION, GUTTER, RADIUS } from '@Constants/Layout';
import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { themedStyles } from '@Hooks/themedStyles';
import { useOverlay } from '@Hooks/useOverlay';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Backdrop } from './Backdrop';

interface SheetProps {
  title: string;
  /** Quiet text at the far end of the title. */
  aside?: string;
  /** Fills most of the window, for children that scroll by themselves and keep their own gutter. */
  tall?: boolean;
  children: ReactNode;
}

const TALL = ['88%'];
const SLIDE = { duration: DURATION.change };

// The library's own background and handle are read out, in English.
function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useSheet().ground]} />;
}

function Handle() {
  return <View style={useSheet().handle} />;
}

/** Slides up from the bottom. Open it with `openOverlay` or `askOverlay`. */
export function Sheet({ title, aside, tall = false, children }: SheetProps) {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const { closing, close } = useOverlay();
  const sheet = useRef<BottomSheet>(null);

  useEffect(() => {
    if (closing) sheet.current?.close();
  }, [closing]);

  const heading = (
    <View style={styles.heading}>
      <AppText role="heading" size={20} style={styles.title}>
        {title}
      </AppText>
      {aside !== undefined && (
        <AppText size={14} tone="secondary">
          {aside}
        </AppText>
      )}
    </View>
  );

  return (
    <Backdrop title={title}>
      <View style={styles.column}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          // Room for over-dragging hangs below the window, and a browser would scroll down to it.
          overDragResistanceFactor={0}
          enableContentPanningGesture={!tall}
          enableDynamicSizing={!tall}
          snapPoints={tall ? TALL : undefined}
          topInset={insets.top + GUTTER}
          animationConfigs={SLIDE}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={close}
        >
          {tall ? (
            <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
              {heading}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {heading}
              <View style={[styles.body, { marginBottom: insets.bottom }]}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </Backdrop>
  );
}

const useSheet = themedStyles((colors) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 35,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.secondary,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
  title: { flexShrink: 1 },
  // The sheet has no height at first. In the flow, a list would give it one by drawing every row.
  fill: { position: 'absolute', inset: 0 },
  body: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}));
