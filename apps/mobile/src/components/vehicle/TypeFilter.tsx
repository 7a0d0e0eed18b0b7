import { VEHICLE_TYPES, type VehicleType } from '@scooter/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { Chip } from '../ui/Chip';

export type TypeChoice = VehicleType | 'all';

interface TypeFilterProps {
  value: TypeChoice;
  onChange: (value: TypeChoice) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('map.filter.label')} style={styles.filter}>
      {(['all', ...VEHICLE_TYPES] as const).map((choice) => (
        <Chip
          key={choice}
          label={t(`map.filter.${choice}`)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
