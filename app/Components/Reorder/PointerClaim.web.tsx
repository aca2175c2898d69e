import { useEffect, useRef } from 'react';

import type { PointerClaimProps } from './PointerClaim.types';

const FILL = { display: 'flex', flex: 1, minHeight: 0 };

/** Keeps a browser from also reading a drag as a scroll, a long press or a click. */
export function PointerClaim({ claimed, fill, children }: PointerClaimProps) {
  const element = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['touchmove', 'contextmenu']) {
      element.current?.addEventListener(
        type,
        (event) => claimed.current && event.cancelable && event.preventDefault(),
        { passive: false, signal: listening.signal },
      );
    }
    return () => listening.abort();
  }, [claimed]);

  return (
    <div
      ref={element}
      style={fill ? FILL : undefined}
      onPointerDownCapture={() => (claimed.current = false)}
      // A click that comes from the keyboard counts no presses.
      onClickCapture={(event) => claimed.current && event.detail > 0 && event.stopPropagation()}
    >
      {children}
    </div>
  );
}
