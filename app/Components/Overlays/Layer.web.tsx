import { type CSSProperties, useEffect, useRef } from 'react';

import type { LayerProps } from './Layer.types';

// "clip" and not "hidden", which focus would scroll while a sheet is still sliding in.
const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
};

/** What a layer begins with, which a screen reader then names. */
function startOf(layer: HTMLElement | null) {
  const start = layer?.querySelector<HTMLElement>('[role=dialog], nav, h1');
  start?.setAttribute('tabindex', '-1');
  return start;
}

/** Takes the keyboard's focus when it comes to the top, at the control that last had it. */
export function Layer({ active, children }: LayerProps) {
  const element = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!active || element.current?.contains(document.activeElement)) return;
    const target = lastFocused.current?.isConnected
      ? lastFocused.current
      : startOf(element.current);
    target?.focus({ preventScroll: true });
  }, [active]);

  return (
    <div
      ref={element}
      inert={!active}
      aria-hidden={!active}
      style={FILL}
      onFocus={(event) => (lastFocused.current = event.target)}
    >
      {children}
    </div>
  );
}
