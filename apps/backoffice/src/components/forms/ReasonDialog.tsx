import { Autocomplete } from '@mantine/core';
import type { ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { Submit } from '../../types/data';
import { FormDialog, type DialogText } from './FormDialog';
import { isFilled } from './rules';

export const MAX_REASON_LENGTH = 500;

interface Props extends DialogText {
  /** Common reasons, which the down arrow offers. */
  suggestions?: string[];
  onSubmit: Submit<string>;
}

/** Confirms an action that needs a reason on record. */
export function ReasonDialog({ suggestions = [], onSubmit, ...dialog }: Props): ReactNode {
  const form = useSubmitForm({
    initialValues: { reason: '' },
    validate: { reason: isFilled },
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  return (
    <FormDialog form={form} {...dialog}>
      <Autocomplete
        label="Reason"
        description={suggestions.length > 0 && 'Type your own, or press ↓ for common reasons.'}
        data={suggestions}
        openOnFocus={false}
        maxLength={MAX_REASON_LENGTH}
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
