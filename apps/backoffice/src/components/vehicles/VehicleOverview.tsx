import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useZones } from '../../hooks/api/useCityMap';
import { Plate } from '../layout/Plate';
import { Split } from '../layout/Split';
import { VehicleFacts, VehicleMap, VehicleReadouts } from './VehicleSummary';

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
