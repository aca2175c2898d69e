import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ComponentPropsWithRef, type Ref, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// Holding a row in place fights with filtering.
const NO_ANCHOR = { disabled: true };

/** Drops a size that comes late. FlashList throws if that row has gone. */
function Cell({ onLayout, ...rest }: ComponentPropsWithRef<typeof View>) {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return (
    <View {...rest} onLayout={(event) => listener.current === onLayout && onLayout?.(event)} />
  );
}

/** FlashList, for rows that come and go. */
export function RowList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList {...props} CellRendererComponent={Cell} maintainVisibleContentPosition={NO_ANCHOR} />
  );
}
