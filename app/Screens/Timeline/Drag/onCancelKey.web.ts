/** Escape. It returns the function that stops listening. */
export function onCancelKey(cancel: () => void): () => void {
  const listener = ({ key }: KeyboardEvent) => key === 'Escape' && cancel();
  addEventListener('keydown', listener, true);
  return () => removeEventListener('keydown', listener, true);
}
