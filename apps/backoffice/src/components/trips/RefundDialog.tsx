import { TextInput } from '@mantine/core';
import type { StaffTrip } from '@scooter/core/api';
import { useState, type ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BodyOf, Submit } from '../../types/data';
import { formatMoney } from '../format/numbers';
import { FormDialog } from '../forms/FormDialog';
import { MoneyInput } from '../forms/inputs';
import { MAX_REASON_LENGTH } from '../forms/ReasonDialog';
import { isPositiveAmount } from '../forms/rules';

interface Props {
  trip: StaffTrip;
  onSubmit: Submit<BodyOf<'POST /ops/trips/:id/refund'>>;
}

export function RefundDialog({ trip, onSubmit }: Props): ReactNode {
  // The trip may be read again while the dialog covers it.
  const [{ currency, state, payment }] = useState(trip);
  const refundableCents = payment?.refundableCents ?? 0;
  const seen = { isDisputed: state === 'disputed', refundableCents };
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
      title="Refund this trip"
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
