/** A browser applies the user's font size to the root element only, so the app passes it on. */
export const OWN_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
