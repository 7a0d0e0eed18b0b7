import { Button, Stack } from '@mantine/core';
import type { KeyboardEvent, ReactNode } from 'react';
import type { Submission } from '../../hooks/useSubmitForm';

interface Props {
  form: Submission;
  onSaved?: () => void;
  children: ReactNode;
}

/** Enter starts a new line in a text area, so there it takes Ctrl or Cmd as well to submit. */
function submitOnModEnter(event: KeyboardEvent<HTMLFormElement>): void {
  if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
  event.preventDefault();
  event.currentTarget.requestSubmit();
}

export function Form({ form, onSaved, children }: Props): ReactNode {
  return (
    <form noValidate onSubmit={form.submit(onSaved)} onKeyDown={submitOnModEnter}>
      <Stack gap="sm">{children}</Stack>
    </form>
  );
}

interface SubmitProps {
  form: Submission;
  label: string;
  destructive?: boolean;
}

export function SubmitButton({ form, label, destructive }: SubmitProps): ReactNode {
  return (
    <Button type="submit" color={destructive ? 'danger' : 'brand'} loading={form.isSaving}>
      {label}
    </Button>
  );
}
