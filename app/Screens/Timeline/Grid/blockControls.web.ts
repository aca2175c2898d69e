import type { KeyboardEvent, MouseEvent } from 'react';

import type { BlockControls } from './blockControls.types';
import type { BlockAction } from './blocks';

const KEYS: Record<string, BlockAction> = {
  ArrowUp: 'earlier',
  ArrowDown: 'later',
  'Shift+ArrowUp': 'shorter',
  'Shift+ArrowDown': 'longer',
  Delete: 'unschedule',
  Backspace: 'unschedule',
};

const SHORTCUTS = Object.keys(KEYS).join(' ');

/** A browser has no list of actions, so each has a key. */
export const blockControls: BlockControls = (block, onAction) => ({
  tabIndex: 0,
  'aria-keyshortcuts': block.kind === 'open' ? SHORTCUTS : undefined,
  onClick(event: MouseEvent) {
    event.stopPropagation();
    onAction(block, 'activate');
  },
  onKeyDown(event: KeyboardEvent) {
    const action = KEYS[event.shiftKey ? `Shift+${event.key}` : event.key];
    if (!action || block.kind !== 'open') return;
    event.preventDefault();
    onAction(block, action);
  },
});
