const GUARD = 'daymason-back-guard';

/** Escape and the browser's Back. One spare history entry stands for whatever is open. */
export function onBack(stepBack: (by: 'back' | 'escape') => boolean): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const guard = () => {
    if (history.state !== GUARD) history.pushState(GUARD, '');
  };
  // Browsers skip an entry that was added before the user touched the page.
  addEventListener('click', guard, options);
  addEventListener(
    'popstate',
    ({ state }) => {
      // Forward leads onto the spare entry.
      if (state === GUARD) return;
      if (stepBack('back')) guard();
      else history.back();
    },
    options,
  );
  addEventListener(
    'keydown',
    (event) => {
      if (event.key !== 'Escape') guard();
      else if (!event.isComposing && !event.repeat) stepBack('escape');
    },
    options,
  );
  return () => listening.abort();
}
