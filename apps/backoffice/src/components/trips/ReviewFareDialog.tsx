import { Radio, Stack } from '@mantine/core';
import type { Trip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BodyOf, Submit } from '../../types/data';
import { formatMoney } from '../format/numbers';
import { FormDialog } from '../forms/FormDialog';
import { MoneyInput } from '../forms/inputs';
import { isPositiveAmount } from '../forms/rules';
import { heldCentsOf } from './heldFare';

interface Values {
  /** Empty at first: no choice can be undone, so a stray Enter must not make one. */
  share: '' | 'all' | 'part' | 'nothing';
  amountCents: number;
}

interface Props {
  trip: Trip;
  onSubmit: Submit<BodyOf<'POST /ops/trips/:id/review-fare'>>;
}

export function ReviewFareDialog({ trip, onSubmit }: Props): ReactNode {
  const heldCents = heldCentsOf(trip);
  const held = formatMoney(heldCents, trip.currency);
  const form = useSubmitForm<Values>({
    initialValues: { share: '', amountCents: NaN },
    validate: {
      share: (share) => (share ? null : 'Choose what to charge'),
      amountCents: (cents, { share }) => {
        if (share !== 'part') return null;
        return cents > heldCents ? `Enter ${held} or less` : isPositiveAmount(cents);
      },
    },
    onSubmit: ({ share, amountCents }) => {
      if (share === 'part') return onSubmit({ amountCents });
      return onSubmit({ amountCents: share === 'all' ? heldCents : 0 });
    },
  });
  return (
    <FormDialog
      form={form}
      title="Review this fare"
      effect="Check in Stripe that this ride is not already paid. What you leave off cannot be charged later."
      submitLabel="Settle fare"
    >
      <Radio.Group label="Charge" {...form.getInputProps('share')}>
        <Stack gap="sm" my="xs">
          <Radio value="all" label={`All of it, ${held}`} data-autofocus />
          <Radio value="part" label="A part" />
          <Radio value="nothing" label="Nothing" />
        </Stack>
      </Radio.Group>
      {form.values.share === 'part' && (
        <MoneyInput
          label="Amount"
          currency={trip.currency}
          {...form.getInputProps('amountCents')}
        />
      )}
    </FormDialog>
  );
}
