import type { BlockControls } from './blockControls.types';

/** A phone's screen reader lists the actions. Events and done tasks can only be opened. */
export const blockControls: BlockControls = (block, onAction, actions) => ({
  accessible: true,
  accessibilityActions:
    block.kind === 'open' ? actions : actions.filter(({ name }) => name === 'activate'),
  onAccessibilityAction({ nativeEvent }) {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) onAction(block, action.name);
  },
  // VoiceOver's double tap comes here, and TalkBack's as the "activate" action.
  onAccessibilityTap: () => onAction(block, 'activate'),
});
