import { type ComponentPropsWithRef, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A FlashList cell that drops a size which comes late. The list throws if that row has gone. */
export function ListCell({ onLayout, ...rest }: ComponentPropsWithRef<typeof View>) {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return (
    <View {...rest} onLayout={(event) => listener.current === onLayout && onLayout?.(event)} />
  );
}
