import { DAMAGE_PARTS, type VehicleType } from '@scooter/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FaultValues } from '../../types/fault';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldFrame } from '../ui/FieldFrame';

interface FaultPartPickerProps {
  control: Control<FaultValues>;
  vehicleType: VehicleType;
}

export function FaultPartPicker({ control, vehicleType }: FaultPartPickerProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'part' });
  const label = t('fault.partLabel');
  // A bike carries no helmet, and a report of a missing one would withdraw it.
  const parts = DAMAGE_PARTS.filter((part) => part !== 'helmet' || vehicleType === 'scooter');
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <ChipGroup label={label}>
        {parts.map((part) => (
          <Chip
            key={part}
            label={t(`fault.part.${part}`)}
            selected={part === field.value}
            onPress={() => field.onChange(part)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
