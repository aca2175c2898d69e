import { AccessibilityInfo } from 'react-native';

/** Whether the user goes from control to control, and so needs longer to reach one. */
export const isStepping = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

/** Only a browser has the key. */
export const onUndoKey = (_undo: () => void): (() => void) | undefined => undefined;
