import { useForm, type FormErrors, type UseFormInput, type UseFormReturnType } from '@mantine/form';
import type { SyntheticEvent } from 'react';
import { ApiError } from '../contexts/apiClient';
import type { Submit } from '../types/data';
import { useTask } from './useTask';

interface Options<Values> extends Pick<UseFormInput<Values>, 'validate'> {
  initialValues: Values;
  onSubmit: Submit<Values>;
}

export interface Submission {
  isDirty: () => boolean;
  isSaving: boolean;
  saveError: Error | null;
  /** Server messages that are already beside their fields. */
  errors: FormErrors;
  submit: (onSaved?: () => void) => (event: SyntheticEvent<HTMLFormElement>) => void;
}

export type SubmitForm<Values> = UseFormReturnType<Values> & Submission;

/**
 * A form that saves to the server. Its values have the shape of the request, so the server's
 * message for a field lands beside that field.
 */
export function useSubmitForm<Values extends object>({
  onSubmit,
  ...options
}: Options<Values>): SubmitForm<Values> {
  const form = useForm<Values>(options);
  const task = useTask();

  async function save(values: Values, onSaved?: () => void): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (error instanceof ApiError) {
        const fields = Object.entries(error.fields);
        form.setErrors(Object.fromEntries(fields.filter(([path]) => form.getInputNode(path))));
      }
      throw error;
    }
    form.resetDirty(values);
    onSaved?.();
  }

  function focusFirstError(errors: FormErrors): void {
    form.getInputNode(Object.keys(errors)[0] ?? '')?.focus();
  }

  return {
    ...form,
    isSaving: task.isRunning,
    saveError: task.error,
    submit: (onSaved) =>
      form.onSubmit((values) => task.run(() => save(values, onSaved)), focusFirstError),
  };
}
