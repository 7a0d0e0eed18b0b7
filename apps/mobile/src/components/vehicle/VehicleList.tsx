import { distanceM } from '@scooter/core';
import type { LatLng, Vehicle } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { VEHICLE_ICONS } from './vehicleIcons';

interface VehicleListProps {
  vehicles: readonly Vehicle[];
  position: LatLng | null;
  onSelect: (vehicle: Vehicle) => void;
}

/** The map's alternative, for screen readers, keyboards and riders in a hurry. */
export function VehicleList({ vehicles, position, onSelect }: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (vehicles.length === 0) return <Text color="muted">{t('map.nearestEmpty')}</Text>;

  return (
    <View role="list">
      {vehicles.map((vehicle) => (
        <View key={vehicle.id} role="listitem">
          <ListRow
            icon={VEHICLE_ICONS[vehicle.type]}
            iconColor={vehicle.type === 'bike' ? 'bike' : 'brand'}
            title={`${t(`common.${vehicle.type}`)} ${vehicle.plate}`}
            detail={t('map.charge', {
              battery: vehicle.batteryPct,
              range: Math.floor(vehicle.rangeKm),
            })}
            value={position ? format.distance(distanceM(position, vehicle)) : undefined}
            onPress={() => onSelect(vehicle)}
          />
        </View>
      ))}
    </View>
  );
}
