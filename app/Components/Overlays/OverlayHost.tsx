import { OverlayIdContext } from '@Hooks/useOverlay';
import { topOverlay, useOverlayStore } from '@Stores/overlayStore';
import type { ReactNode } from 'react';

import { Layer } from './Layer';

/** Draws the open sheets and dialogs above `children`. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const state = useOverlayStore();
  const top = topOverlay(state);
  return (
    <>
      <Layer active={!top}>{children}</Layer>
      {state.overlays.map((overlay) => (
        <Layer key={overlay.id} active={overlay === top}>
          <OverlayIdContext value={overlay.id}>{overlay.content}</OverlayIdContext>
        </Layer>
      ))}
    </>
  );
}
