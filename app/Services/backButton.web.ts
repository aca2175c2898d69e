const GUARD = 'daymason-back-guard';

/** Escape and the browser's Back. One spare history entry stands for whatever is open. */
export function onBack(stepBack: () => boolean): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const guard = () => {
    if (history.state !== GUARD) history.pushState(GUARD, '');
  };
  // Browsers skip an entry that was added before the user touched the page.
  addEventListener('click', guard, options);
  addEventListener('popstate', () => (stepBack() ? guard() : history.back()), options);
  addEventListener(
    'keydown',
    (event) => {
      if (event.key !== 'Escape') guard();
      else if (!event.isComposing) stepBack();
    },
    options,
  );
  return () => listening.abort();
}
