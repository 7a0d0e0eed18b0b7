import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { DateFieldProps } from '../../types/ui';
import { DateField } from '../ui/DateField';
import { Field, type FieldProps } from '../ui/Field';

interface Binding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & Omit<DateFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
