import { OverlayIdContext } from '@Hooks/useOverlay';
import { useWindow } from '@Hooks/useWindow';
import { useIsFocused } from '@react-navigation/native';
import { createStore } from '@Stores/createStore';
import { use, useEffect, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

export const useKeptClear = createStore<{ boxes: LayoutRectangle[] }>(() => ({ boxes: [] }));

/** Put it in a control at the foot of a screen. Toasts then stand beside or above that control. */
export function KeepClear() {
  const view = useRef<View>(null);
  const [box, setBox] = useState<LayoutRectangle>();
  const onScreen = useIsFocused() && use(OverlayIdContext) === 0;
  const window = useWindow();

  const measure = () =>
    view.current?.measure((_left, _top, width, height, x, y) => setBox({ x, y, width, height }));

  // A view that moves with the window and keeps its size gets no layout event.
  useEffect(measure, [onScreen, window.width, window.height]);

  useEffect(() => {
    if (!onScreen || !box?.height) return undefined;
    useKeptClear.setState(({ boxes }) => ({ boxes: [...boxes, box] }));
    return () =>
      useKeptClear.setState(({ boxes }) => ({ boxes: boxes.filter((each) => each !== box) }));
  }, [onScreen, box]);

  return <View ref={view} collapsable={false} onLayout={measure} style={styles.cover} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
