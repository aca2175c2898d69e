/** In a browser, the `aria-live` regions of the toast and the capacity card do the speaking. */
export function announce(_text: string): void {}
