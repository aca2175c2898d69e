// A browser does not tell of screen readers, so anything but a pointer counts as one.
let pointing = false;
addEventListener('pointerdown', () => (pointing = true), true);
addEventListener('keydown', () => (pointing = false), true);

export const isStepping = async (): Promise<boolean> => !pointing;

/** Ctrl+Z or Cmd+Z, except in a text field, which has an undo of its own. */
export function onUndoKey(undo: () => void): () => void {
  const listen = (event: KeyboardEvent) => {
    const typing = document.activeElement?.matches('input, textarea');
    if (event.key !== 'z' || !(event.ctrlKey || event.metaKey) || event.shiftKey || typing) return;
    event.preventDefault();
    undo();
  };
  addEventListener('keydown', listen, true);
  return () => removeEventListener('keydown', listen, true);
}
