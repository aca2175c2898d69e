import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Keeps its children above the keyboard. It has to start at the top of the window. */
export function AboveKeyboard(props: Pick<ViewProps, 'style' | 'children'>) {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
