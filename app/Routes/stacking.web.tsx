import { Layer } from '@Components/Overlays/Layer';
import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

function Coverable({ takesFocus, children }: PropsWithChildren<{ takesFocus?: boolean }>) {
  const shown = useIsFocused();
  return (
    <div style={{ ...FILL, visibility: shown ? undefined : 'hidden' }}>
      {takesFocus ? <Layer active={shown}>{children}</Layer> : children}
    </div>
  );
}

/**
 * A covered screen is hidden but keeps its layout. Under the stack's own `display: none`, a list
 * measures every row as 0 high, so it draws them all and loses its place.
 */
export const STACKING = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }: PropsWithChildren) => <Coverable takesFocus>{children}</Coverable>,
} as const;

/** The keyboard meets the bar first, and not after a long list. index.html draws it beneath. */
export const TABBING = {
  screenOptions: { headerShown: false, tabBarPosition: 'top' },
  screenLayout: ({ children }: PropsWithChildren) => <Coverable>{children}</Coverable>,
} as const;
