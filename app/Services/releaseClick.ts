/** On a phone, a gesture that starts cancels the press under it by itself. */
export function ignoreReleaseClick(): void {}
