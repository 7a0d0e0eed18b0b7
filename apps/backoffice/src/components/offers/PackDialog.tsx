import type { Currency } from '@scooter/core';
import type { ReactNode } from 'react';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { BodyOf, Submit } from '../../types/data';
import { FieldRow } from '../forms/Fields';
import { FormDialog } from '../forms/FormDialog';
import { MoneyInput } from '../forms/inputs';
import { isAmount, isPositiveAmount } from '../forms/rules';

interface Props {
  currency: Currency;
  onSubmit: Submit<BodyOf<'POST /ops/packs'>>;
}

export function PackDialog({ currency, onSubmit }: Props): ReactNode {
  const form = useSubmitForm({
    initialValues: { priceCents: NaN, bonusCents: NaN, currency },
    validate: { priceCents: isPositiveAmount, bonusCents: isAmount },
    onSubmit,
  });
  return (
    <FormDialog
      form={form}
      title="Add a pack"
      effect="The rider pays the price, and gets it back as credit with the bonus on top."
      submitLabel="Put on sale"
    >
      <FieldRow>
        <MoneyInput
          label="Price"
          currency={currency}
          data-autofocus
          {...form.getInputProps('priceCents')}
        />
        <MoneyInput label="Bonus" currency={currency} {...form.getInputProps('bonusCents')} />
      </FieldRow>
    </FormDialog>
  );
}
