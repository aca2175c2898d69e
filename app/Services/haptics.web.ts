/** A browser's vibration is a buzz and not a tick, so the web app stays still. */
export function feel(_kind: 'tick' | 'bump'): void {}
