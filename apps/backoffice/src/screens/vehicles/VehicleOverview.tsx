import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Plate } from '../../components/layout/Plate';
import { Split } from '../../components/layout/Split';
import {
  VehicleFacts,
  VehicleMap,
  VehicleReadouts,
} from '../../components/vehicles/VehicleSummary';
import { useZones } from '../../hooks/api/useCityMap';

export function VehicleOverview({
  vehicle,
  children,
}: {
  vehicle: FleetVehicle;
  children?: ReactNode;
}): ReactNode {
  const zones = useZones(vehicle.cityId);
  const aside = (
    <>
      <Plate title="Now">
        <VehicleFacts vehicle={vehicle} />
      </Plate>
      {children}
    </>
  );
  return (
    <Split aside={aside}>
      <VehicleReadouts vehicle={vehicle} />
      <VehicleMap vehicle={vehicle} zones={zones.data} />
    </Split>
  );
}
