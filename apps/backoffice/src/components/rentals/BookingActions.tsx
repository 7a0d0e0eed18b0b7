import { Checkbox, TextInput } from '@mantine/core';
import type { StaffRental } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useApiAction } from '../../hooks/api/useApiAction';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { formatMoney } from '../format/numbers';
import { DialogButton } from '../forms/buttons';
import { FormDialog } from '../forms/FormDialog';
import { MAX_REASON_LENGTH } from '../forms/ReasonDialog';
import { RefundDialog } from '../forms/RefundDialog';
import { isFilled } from '../forms/rules';
import { HandoverButton } from './HandoverButton';

export function BookingActions({ booking }: { booking: StaffRental }): ReactNode {
  const { id, currency, refundableCents } = booking;
  const refund = useApiAction('POST /ops/long-rentals/:id/refund', 'Refund made');
  return (
    <>
      {booking.refundIfCancelledCents !== null && (
        <DialogButton label="Cancel booking">
          <CancelDialog booking={booking} />
        </DialogButton>
      )}
      {refundableCents > 0 && (
        <DialogButton label="Refund" hotkey="R">
          <RefundDialog
            title="Refund this booking"
            currency={currency}
            state={{ refundableCents }}
            onSubmit={(body) => refund({ params: { id }, body })}
          />
        </DialogButton>
      )}
      <HandoverButton booking={booking} />
    </>
  );
}

function CancelDialog({ booking }: { booking: StaffRental }): ReactNode {
  const { id, currency, refundableCents, feeIfCancelledCents } = booking;
  const cancel = useApiAction('POST /ops/long-rentals/:id/cancel', 'Booking cancelled');
  const form = useSubmitForm({
    initialValues: { note: '', keepsFee: false },
    validate: { note: isFilled },
    onSubmit: (body) => cancel({ params: { id }, body }),
  });
  const refundCents = refundableCents - (form.values.keepsFee ? feeIfCancelledCents : 0);
  return (
    <FormDialog
      form={form}
      title="Cancel this booking?"
      effect={`Its days go back on sale, and ${formatMoney(refundCents, currency)} is refunded.`}
      submitLabel="Yes, cancel and refund"
      destructive
    >
      <TextInput
        label="Note for the rider"
        maxLength={MAX_REASON_LENGTH}
        data-autofocus
        {...form.getInputProps('note')}
      />
      {feeIfCancelledCents > 0 && (
        <Checkbox
          label={`The rider asked, so keep the late fee of ${formatMoney(feeIfCancelledCents, currency)}`}
          {...form.getInputProps('keepsFee', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
