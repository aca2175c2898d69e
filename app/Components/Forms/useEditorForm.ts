import { useRef } from 'react';
import { type FieldValues, useForm, type UseFormProps } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useScreenGuard } from './discardGuard';

/** The form of an editor screen. `textFields` stand at its top, and its other fields beneath. */
export function useEditorForm<Fields extends FieldValues>(
  options: UseFormProps<Fields>,
  textFields: (keyof Fields)[],
) {
  const form = useForm<Fields>(options);
  const leave = useScreenGuard(form.formState.isDirty);
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  // It stays set while the screen slides away, when a second tap could still land.
  const busy = useRef(false);

  /** Hands valid fields to `save`, one tap at a time, and leaves if that gives true. */
  const submit = (save: (fields: Fields) => Promise<boolean>) =>
    void form.handleSubmit(
      async (fields) => {
        if (busy.current) return;
        busy.current = true;
        if (await save(fields)) leave();
        else busy.current = false;
      },
      // A text field takes the focus and so comes into view, which the others cannot.
      (errors) =>
        textFields.some((field) => field in errors) || scroller.current?.scrollToEnd({ animated }),
    )();

  return { form, scroller, submit, leave };
}
