import type { Span } from '@Types/time';

/** The parts of `window` that nothing in `busy` covers, in order. */
export function gapsIn(window: Span, busy: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let cursor = window.start;
  for (const span of [...busy].sort((a, b) => a.start - b.start)) {
    if (span.start >= window.end) break;
    if (span.end <= span.start) continue;
    if (span.start > cursor) gaps.push({ start: cursor, end: span.start });
    cursor = Math.max(cursor, span.end);
  }
  if (cursor < window.end) gaps.push({ start: cursor, end: window.end });
  return gaps;
}
