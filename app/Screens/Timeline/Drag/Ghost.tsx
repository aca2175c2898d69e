import { AppText } from '@Components/AppText';
import { RADIUS } from '@Constants/Layout';
import { themedStyles } from '@Hooks/themedStyles';
import { useFormats } from '@Hooks/useFormats';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { ghostBox, onStage } from './aim';
import { boxStyle } from './boxStyle';
import type { Drag } from './drag';
import { useDragStore } from './dragStore';

/** The label stands this far above the edge that snaps, clear of the item and the thumb. */
const RAISE = { top: 38, bottom: 64 };

/** All that React draws again during a drag. */
function GhostLabel() {
  const { t } = useTranslation();
  const formats = useFormats();
  const target = useDragStore((state) => state.target);
  return (
    <AppText size={14} weight="semibold" tone="onFill" testID="ghost-label">
      {target && (target === 'tray' ? t('tray.drop') : formats.span(target))}
    </AppText>
  );
}

/** Outlines where the task would land, and says when that is. */
export function Ghost({ drag: { hold }, color }: { drag: Drag; color: string }) {
  const styles = useSheet();
  const box = useDerivedValue(() => {
    const held = hold.get();
    return held?.target ? onStage(ghostBox(held.target, held.scene), held.scene) : null;
  });
  const outline = useAnimatedStyle(() => boxStyle(box.get()));
  const label = useAnimatedStyle(() => {
    const at = box.get();
    const held = hold.get();
    if (!at || !held) return { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }] };
    const { textScale } = held.scene.metrics;
    const aboveTop = at.y - RAISE.top * textScale;
    const aboveBottom = at.y + at.height - RAISE.bottom * textScale;
    // Only a long block's top is too far from its handle to hold the label.
    const far = held.grip.from === 'handle' && aboveBottom > at.y + RAISE.bottom * textScale;
    return {
      opacity: 1,
      transform: [{ translateX: at.x }, { translateY: far ? aboveBottom : aboveTop }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.outline, { borderColor: color }, outline]} />
      <Animated.View style={[styles.label, label]}>
        <GhostLabel />
      </Animated.View>
    </>
  );
}

const useSheet = themedStyles((colors) => ({
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.block,
  },
  label: {
    position: 'absolute',
    zIndex: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
    boxShadow: colors.shadow,
  },
}));
