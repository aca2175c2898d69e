import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function neighbourOf(control: HTMLElement, step: number) {
  const group = control.closest('[role=radiogroup], [role=tablist], [role=dialog]');
  const peers = Array.from(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? []);
  const index = peers.indexOf(control);
  return index < 0 ? undefined : peers.at((index + step) % peers.length);
}

/** A browser gives keys to buttons only. Space presses, and the arrows go round a group. */
export const CHOICE_KEYS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = event.altKey || event.metaKey ? undefined : STEPS[event.key];
    const neighbour = step && neighbourOf(event.currentTarget, step);
    if (!neighbour && event.key !== ' ') return;
    event.preventDefault();
    if (neighbour) neighbour.focus();
    else if (!event.repeat) event.currentTarget.click();
  },
};
