import { yupResolver } from '@hookform/resolvers/yup';
import type { ApiError } from '@scooter/core/client';
import { useEffect, useState } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';
import { toApiError } from '../../contexts/api/failures';
import { useRefusal } from '../useRefusal';

interface Options<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
}

export interface ApiForm<Values extends FieldValues> {
  control: Control<Values>;
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  hasWrongFields: boolean;
  /** A failure that belongs to no one field. */
  refusal: string | undefined;
}

/** A form whose errors, the server's included, appear beside their fields. What was typed stays. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  send,
}: Options<Values>): ApiForm<Values> {
  const { control, handleSubmit, setError, subscribe, formState } = useForm<Values>({
    resolver: yupResolver(schema) as unknown as Resolver<Values>,
    defaultValues,
  });
  const { isSubmitting, isDirty, errors } = formState;
  const [failure, setFailure] = useState<ApiError>();
  const refusal = useRefusal(failure);

  // A refusal is about the values that were sent.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setFailure(undefined),
      }),
    [subscribe],
  );

  const showFailure = (error: ApiError): void => {
    const wrong = Object.entries(error.fields).filter(([name]) => name in defaultValues);
    if (wrong.length === 0) setFailure(error);
    wrong.forEach(([name, reason], index) => {
      setError(name as Path<Values>, { message: reason }, { shouldFocus: index === 0 });
    });
  };

  const validateAndSend = handleSubmit((values) =>
    send(values).catch((error: unknown) => showFailure(toApiError(error))),
  );

  return {
    control,
    submit: () => {
      // The keyboard's own key still works while the button is busy.
      if (isSubmitting) return;
      setFailure(undefined);
      void validateAndSend();
    },
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    hasWrongFields: Object.keys(errors).length > 0,
    refusal: refusal?.message,
  };
}
