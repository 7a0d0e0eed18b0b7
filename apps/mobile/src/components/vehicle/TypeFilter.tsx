import { VEHICLE_TYPES, type VehicleType } from '@scooter/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

export type TypeChoice = VehicleType | 'all';

interface TypeFilterProps {
  value: TypeChoice;
  onChange: (value: TypeChoice) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('map.filter.label')}>
      {(['all', ...VEHICLE_TYPES] as const).map((choice) => (
        <Chip
          key={choice}
          label={t(`map.filter.${choice}`)}
          selected={choice === value}
          onPress={() => onChange(choice)}
          style={styles.choice}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
