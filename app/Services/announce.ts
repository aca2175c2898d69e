import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` after what it is saying. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** For the words of a `status` or an `alert`, which only a browser reads out by itself. */
export const announceStatus = announce;
