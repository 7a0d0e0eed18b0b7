import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Damage } from '../../hooks/useTrips';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldFrame } from '../ui/FieldFrame';

type Part = Damage['part'];

const PARTS: Part[] = ['brakes', 'tyres', 'lights', 'mirrors', 'bodywork', 'helmet', 'other'];

export function DamagePartPicker({
  value,
  onChange,
}: {
  value: Part;
  onChange: (part: Part) => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('receipt.report.partLabel');
  return (
    <FieldFrame label={label}>
      <ChipGroup label={label}>
        {PARTS.map((part) => (
          <Chip
            key={part}
            label={t(`receipt.report.part.${part}`)}
            selected={part === value}
            onPress={() => onChange(part)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
