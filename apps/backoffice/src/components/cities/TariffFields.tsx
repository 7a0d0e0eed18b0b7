import { Checkbox } from '@mantine/core';
import type { VehicleType } from '@scooter/core';
import type { City, Tariff } from '@scooter/core/api';
import type { ReactNode } from 'react';
import type { SubmitForm } from '../../hooks/useSubmitForm';
import { VEHICLE_TYPE_LABELS } from '../format/labels';
import { FieldGroup, FieldRow } from '../forms/Fields';
import { MoneyInput } from '../forms/inputs';
import { isAmount } from '../forms/rules';

export const BLANK_TARIFF: Tariff = {
  unlockFeeCents: NaN,
  perMinuteCents: NaN,
  pausedPerMinuteCents: NaN,
};

const rateRules = {
  unlockFeeCents: isAmount,
  perMinuteCents: isAmount,
  pausedPerMinuteCents: isAmount,
};
export const tariffRules = { scooter: rateRules, bike: rateRules };

interface Props {
  form: Pick<SubmitForm<Pick<City, 'tariffs'>>, 'getInputProps' | 'values'>;
  currency: string;
  onBikeTariff: (tariff: Tariff | undefined) => void;
}

export function TariffFields({ form, currency, onBikeTariff }: Props): ReactNode {
  const hasBikes = form.values.tariffs.bike !== undefined;
  const rates = (type: VehicleType): ReactNode => (
    <FieldGroup title={`${VEHICLE_TYPE_LABELS[type]} tariff`}>
      <FieldRow>
        <MoneyInput
          label="Unlock fee"
          currency={currency}
          {...form.getInputProps(`tariffs.${type}.unlockFeeCents`)}
        />
        <MoneyInput
          label="Riding minute"
          currency={currency}
          {...form.getInputProps(`tariffs.${type}.perMinuteCents`)}
        />
        <MoneyInput
          label="Paused minute"
          currency={currency}
          {...form.getInputProps(`tariffs.${type}.pausedPerMinuteCents`)}
        />
      </FieldRow>
    </FieldGroup>
  );
  return (
    <>
      {rates('scooter')}
      <Checkbox
        label="This city has bikes too"
        checked={hasBikes}
        onChange={() => onBikeTariff(hasBikes ? undefined : BLANK_TARIFF)}
      />
      {hasBikes && rates('bike')}
    </>
  );
}
