import type { FleetVehicle } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useZones } from '../../hooks/api/useCityMap';
import { Plate } from '../layout/Plate';
import { Split } from '../layout/Split';
import { TrailMap } from './TrailMap';
import { VehicleFacts, VehicleMap, VehicleReadouts } from './VehicleSummary';

export function VehicleOverview({
  vehicle,
  children,
}: {
  vehicle: FleetVehicle;
  children?: ReactNode;
}): ReactNode {
  const zones = useZones(vehicle.cityId);
  const Whereabouts = vehicle.offMapReasons.includes('alarm') ? TrailMap : VehicleMap;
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
      <Whereabouts vehicle={vehicle} zones={zones.data} />
    </Split>
  );
}
