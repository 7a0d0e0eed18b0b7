import { TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { Submit } from '../../types/data';
import { formatMoney } from '../format/numbers';
import { FormDialog } from './FormDialog';
import { MoneyInput } from './inputs';
import { MAX_REASON_LENGTH } from './ReasonDialog';
import { isPositiveAmount } from './rules';

interface Props<Seen> {
  title: string;
  currency: string;
  /** How the record stands, so that the server can tell if a colleague has acted since. */
  state: Seen;
  onSubmit: Submit<{ amountCents: number; note?: string; seen: Seen }>;
}

export function RefundDialog<Seen extends { refundableCents: number }>({
  title,
  currency,
  state,
  onSubmit,
}: Props<Seen>): ReactNode {
  // The record may be read again while the dialog covers it.
  const [seen] = useState(state);
  const { refundableCents } = seen;
  const most = formatMoney(refundableCents, currency);
  const form = useSubmitForm({
    initialValues: { amountCents: refundableCents, note: '' },
    validate: {
      amountCents: (cents) =>
        cents > refundableCents ? `Enter ${most} or less` : isPositiveAmount(cents),
    },
    onSubmit: ({ amountCents, note }) =>
      onSubmit({ amountCents, note: note.trim() || undefined, seen }),
  });
  return (
    <FormDialog
      form={form}
      title={title}
      effect={`Up to ${most} can go back to where it came from. A refund cannot be undone.`}
      submitLabel="Refund"
    >
      <MoneyInput
        label="Amount"
        currency={currency}
        data-autofocus
        {...form.getInputProps('amountCents')}
        onFocus={({ currentTarget }) => currentTarget.select()}
      />
      <TextInput
        label="Note for the rider (optional)"
        maxLength={MAX_REASON_LENGTH}
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}
