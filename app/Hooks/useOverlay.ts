import { closeOverlay, useOverlayStore } from '@Stores/overlayStore';
import { createContext, use, useCallback } from 'react';

export const OverlayIdContext = createContext(0);

/** For the content of a sheet or dialog. */
export function useOverlay() {
  const id = use(OverlayIdContext);
  const closing = useOverlayStore(
    ({ overlays }) => overlays.find((each) => each.id === id)?.closing ?? true,
  );
  return { id, closing, close: useCallback(() => closeOverlay(id), [id]) };
}
