import { NativeSelect, TextInput, type NativeSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BodyOf, Submit } from '../../types/data';
import { optionsOf, ROLE_LABELS } from '../format/labels';
import { FormDialog } from '../forms/FormDialog';
import { isEmailAddress, isFilled } from '../forms/rules';

type Values = BodyOf<'POST /ops/staff'>;

export function RoleSelect(props: NativeSelectProps): ReactNode {
  return (
    <NativeSelect
      label="Role"
      description="Crew work on vehicles and see nothing of riders. Agents work the desk. Administrators also set prices, zones and terms, and manage staff."
      data={optionsOf(ROLE_LABELS)}
      {...props}
    />
  );
}

export function StaffDialog({ onSubmit }: { onSubmit: Submit<Values> }): ReactNode {
  const form = useSubmitForm<Values>({
    initialValues: { name: '', email: '', role: 'agent' },
    validate: { name: isFilled, email: isEmailAddress },
    onSubmit,
  });
  return (
    <FormDialog
      form={form}
      title="Add a member of staff"
      effect="They sign in here with a code sent to their email."
      submitLabel="Give access"
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput type="email" label="Email" {...form.getInputProps('email')} />
      <RoleSelect {...form.getInputProps('role')} />
    </FormDialog>
  );
}
