import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

function Coverable({ children }: PropsWithChildren) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL, visibility }}>{children}</div>;
}

/**
 * A covered screen is hidden but keeps its layout. Under the stack's own `display: none`, a list
 * measures every row as 0 high, so it draws them all and loses its place.
 */
export const STACKING = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }: PropsWithChildren) => <Coverable>{children}</Coverable>,
} as const;
