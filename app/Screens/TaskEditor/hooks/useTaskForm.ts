import { useEditorForm } from '@Components/Forms/useEditorForm';
import { zodResolver } from '@hookform/resolvers/zod';
import { taskFieldRules } from '@Planning/rules';
import type { TaskFields } from '@Types/model';
import type { UseFormProps } from 'react-hook-form';

export type TaskFormState = ReturnType<typeof useTaskForm>;

export const useTaskForm = (source: Omit<UseFormProps<TaskFields>, 'resolver'>) =>
  useEditorForm<TaskFields>({ ...source, resolver: zodResolver(taskFieldRules) }, [
    'title',
    'notes',
  ]);
