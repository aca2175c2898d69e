import { BackHandler } from 'react-native';

/** `stepBack` returns false when nothing is left to close, and the system then leaves the app. */
export function onBack(stepBack: (by: 'back' | 'escape') => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => stepBack('back'));
  return () => subscription.remove();
}
