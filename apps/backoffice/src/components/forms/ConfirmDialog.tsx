import type { ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { FormDialog, type DialogText } from './FormDialog';

interface Props extends DialogText {
  staysOpen?: boolean;
  onConfirm: () => Promise<unknown>;
}

export function ConfirmDialog({ onConfirm, ...dialog }: Props): ReactNode {
  const form = useSubmitForm({ initialValues: {}, onSubmit: onConfirm });
  return <FormDialog form={form} {...dialog} />;
}
