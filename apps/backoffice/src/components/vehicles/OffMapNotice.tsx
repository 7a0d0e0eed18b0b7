import { Text } from '@mantine/core';
import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Notice } from '../data/Notice';
import { OFF_MAP_TEXTS, vehicleStatus } from './offMap';

export function OffMapNotice({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  if (vehicle.offMapReasons.length === 0) return null;
  return (
    <Notice tone={vehicleStatus(vehicle).tone} title="Not on the riders’ map">
      {vehicle.offMapReasons.map((reason) => (
        <Text key={reason} size="sm">
          <Text span inherit fw={600}>
            {OFF_MAP_TEXTS[reason].label}.
          </Text>{' '}
          {OFF_MAP_TEXTS[reason].advice}
        </Text>
      ))}
    </Notice>
  );
}
