import { distanceM } from '@scooter/core';
import type { LatLng, Vehicle, Zones } from '@scooter/core/api';
import { useMemo, useState, type ReactElement } from 'react';
import type { MapFocus, MapInset } from '../../types/map';
import { FleetMap } from '../map/FleetMap';

/** A camera that chased every tremor of the GPS would never let the rider look around. */
const FOLLOW_STEP_M = 15;

interface RideMapProps {
  vehicle: Vehicle;
  position: LatLng | null;
  zones: Zones | undefined;
  /** The walk to the vehicle. With one, the camera shows all of it; without, it follows the ride. */
  walk?: readonly LatLng[];
  inset: MapInset;
  styleUrl: string | null | undefined;
}

export function RideMap({ vehicle, walk, ...map }: RideMapProps): ReactElement {
  const vehicles = useMemo(() => [vehicle], [vehicle]);
  const lead = walk?.[0] ?? vehicle;
  const focus: MapFocus = walk ? { fit: walk } : { centre: vehicle };
  const current = { focus, lead, turns: walk?.length, inset: map.inset };

  const [camera, setCamera] = useState(current);
  const isReshaped = camera.inset !== current.inset || camera.turns !== current.turns;
  if (isReshaped || distanceM(camera.lead, lead) > FOLLOW_STEP_M) setCamera(current);

  return (
    <FleetMap
      {...map}
      focus={camera.focus}
      vehicles={vehicles}
      selectedId={vehicle.id}
      route={walk}
    />
  );
}
