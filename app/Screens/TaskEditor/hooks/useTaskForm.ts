import { useScreenGuard } from '@Components/Forms/discardGuard';
import { zodResolver } from '@hookform/resolvers/zod';
import { taskFieldRules } from '@Planning/rules';
import type { TaskFields } from '@Types/model';
import { useRef } from 'react';
import { useForm, type UseFormProps } from 'react-hook-form';
import type { ScrollView } from 'react-native';

type Save = (fields: TaskFields) => Promise<boolean>;

export type TaskFormState = ReturnType<typeof useTaskForm>;

export function useTaskForm(source: Omit<UseFormProps<TaskFields>, 'resolver'>) {
  const form = useForm<TaskFields>({ ...source, resolver: zodResolver(taskFieldRules) });
  const leave = useScreenGuard(form.formState.isDirty);
  const scroller = useRef<ScrollView>(null);
  // It stays set while the screen slides away, when a second tap could still land.
  const busy = useRef(false);

  /** Hands valid fields to `save`, one tap at a time, and leaves if that gives true. */
  const submit = (save: Save) =>
    void form.handleSubmit(
      async (fields) => {
        if (busy.current) return;
        busy.current = true;
        if (await save(fields)) leave();
        else busy.current = false;
      },
      // A text field takes the focus and so comes into view, which the last field cannot.
      ({ title, notes }) => !title && !notes && scroller.current?.scrollToEnd(),
    )();

  return { form, scroller, submit, leave };
}
