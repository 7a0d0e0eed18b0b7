import type { FleetVehicle, Zones } from '@scooter/core/api';
import { useMemo, type ReactNode } from 'react';
import { useTrail } from '../../hooks/api/useVehicle';
import { FleetLayer } from '../map/FleetLayer';
import { frameOf, toPosition } from '../map/geometry';
import { MapView } from '../map/MapView';
import { RouteLayer } from '../map/RouteLayer';
import { ZoneLayer } from '../map/ZoneLayer';

interface Props {
  vehicle: FleetVehicle;
  zones: Zones | undefined;
}

/** For a vehicle with an open alarm. */
export function TrailMap({ vehicle, zones }: Props): ReactNode {
  const points = useTrail(vehicle.id).data?.items;
  const vehicles = useMemo(() => [vehicle], [vehicle]);
  const path = useMemo(() => [...(points ?? []), vehicle].map(toPosition), [points, vehicle]);
  return (
    <MapView label="The vehicle’s trail, from the hollow mark" frame={frameOf(path)}>
      <ZoneLayer zones={zones} />
      <RouteLayer path={path} />
      <FleetLayer vehicles={vehicles} />
    </MapView>
  );
}
