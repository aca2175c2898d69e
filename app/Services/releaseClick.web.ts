/** Call it as a gesture starts: a browser ends every mouse drag with a click on where it began. */
export function ignoreReleaseClick(): void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  // A click from the keyboard counts no presses.
  addEventListener('click', (event) => event.detail > 0 && event.stopPropagation(), options);
  addEventListener('pointerdown', () => listening.abort(), options);
}
