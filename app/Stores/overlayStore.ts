import { DURATION } from '@Constants/Layout';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createStore } from './createStore';

export interface Overlay {
  id: number;
  content: ReactNode;
  /** It is animating out, and no longer takes input. */
  closing: boolean;
  /** Called once, however the overlay closes. */
  onClosed?: () => void;
  /** Asked before the user dismisses it, which it can refuse. */
  mayDismiss?: () => Promise<boolean>;
}

/** The sheets and dialogs that are open, the topmost last. */
export const useOverlayStore = createStore<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

const edit = (change: (overlays: Overlay[]) => Overlay[]) =>
  useOverlayStore.setState(({ overlays }) => ({ overlays: change(overlays) }));

export const amendOverlay = (id: number, changed: Partial<Overlay>): void =>
  edit((overlays) => overlays.map((each) => (each.id === id ? { ...each, ...changed } : each)));

export const topOverlay = ({ overlays } = useOverlayStore.getState()): Overlay | undefined =>
  overlays.filter((each) => !each.closing).at(-1);

let lastId = 0;

/** `content` is a component that draws a `Sheet` or a `Dialog`. It is mounted for this opening. */
export function openOverlay(content: ReactNode, onClosed?: () => void): void {
  Keyboard.dismiss();
  edit((overlays) => [...overlays, { id: ++lastId, content, closing: false, onClosed }]);
}

export function closeOverlay(id: number): void {
  const overlay = useOverlayStore.getState().overlays.find((each) => each.id === id);
  if (!overlay || overlay.closing) return;
  Keyboard.dismiss();
  amendOverlay(id, { closing: true });
  overlay.onClosed?.();
  setTimeout(() => edit((overlays) => overlays.filter((each) => each.id !== id)), DURATION.change);
}

/** Back, Escape or a tap outside. Returns false when nothing is open. */
export function dismissTopOverlay(): boolean {
  const top = topOverlay();
  if (!top) return false;
  if (top.mayDismiss) void top.mayDismiss().then((agreed) => agreed && closeOverlay(top.id));
  else closeOverlay(top.id);
  return true;
}

/** Opens an overlay that gives an answer. It is null when the overlay closes without one. */
export const askOverlay = <Answer>(
  render: (answer: (value: Answer) => void) => ReactNode,
): Promise<Answer | null> =>
  new Promise((resolve) => openOverlay(render(resolve), () => resolve(null)));
