import { createContext, type RefObject, useMemo, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

const EDGE = 72;
const TOP_SPEED_PER_MS = 0.9;

/** Scrolls for `ms` if `windowY` is near an edge, and returns how far it has gone in all. */
type EdgeScroll = (windowY: number, ms: number, room: { up: boolean; down: boolean }) => number;

/** A list calls it as a drag begins. */
export const EdgeScrollContext = createContext<() => EdgeScroll>(() => () => 0);

const within = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

/** The scroll view around a `ReorderList`, which a drag near its edges scrolls. */
export function ReorderScrollView({
  ref,
  ...props
}: Omit<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
  ref?: RefObject<ScrollView | null>;
}) {
  const frame = useRef<View>(null);
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const sizes = useRef({ offset: 0, content: 0, top: 0, height: 0 }).current;

  const begin = useMemo(
    () => (): EdgeScroll => {
      frame.current?.measure((_x, _y, _width, height, _left, top) =>
        Object.assign(sizes, { top, height }),
      );
      const first = sizes.offset;
      // Scroll events come late, so the next step starts from the last one asked for.
      let asked: number | null = null;
      return (windowY, ms, room) => {
        const { top, height, content, offset } = sizes;
        const up = room.up ? within(top + EDGE - windowY, 0, EDGE) : 0;
        const down = room.down ? within(windowY - (top + height - EDGE), 0, EDGE) : 0;
        const step = ((down - up) / EDGE) * TOP_SPEED_PER_MS * ms;
        asked = step === 0 ? null : within((asked ?? offset) + step, 0, content - height);
        if (asked !== null) scroller.current?.scrollTo({ y: asked, animated: false });
        return (asked ?? offset) - first;
      };
    },
    [scroller, sizes],
  );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <EdgeScrollContext value={begin}>
        <ScrollView
          {...props}
          ref={scroller}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (sizes.offset = nativeEvent.contentOffset.y)}
          onContentSizeChange={(_, height) => (sizes.content = height)}
        />
      </EdgeScrollContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
