import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** `tick` is for a snap or a choice, and `bump` for a lift or a check. */
export function feel(kind: 'tick' | 'bump'): void {
  const played = kind === 'tick' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light);
  // Many tablets have no motor.
  played.catch(() => undefined);
}
