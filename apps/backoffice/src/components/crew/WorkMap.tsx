import type { CrewVehicle, LatLng, Zones } from '@scooter/core/api';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useMap } from '../../hooks/useContexts';
import type { MapVehicle } from '../../types/fleet';
import { FleetLayer } from '../map/FleetLayer';
import { frameOf, toPosition } from '../map/geometry';
import { MapView } from '../map/MapView';
import { RouteLayer } from '../map/RouteLayer';
import { ZoneLayer } from '../map/ZoneLayer';
import classes from './crew.module.css';

/** The first view takes in this many, so that one stray does not shrink the rest. */
const FRAMED_COUNT = 8;

interface Props {
  label: string;
  vehicles: CrewVehicle[];
  zones: Zones | undefined;
  /** Drawn as a dot. */
  mark: LatLng | null;
  /** What is shown when there is nothing else. */
  centre: LatLng;
  onOpen?: (vehicleId: string) => void;
  onTap?: (place: LatLng) => void;
}

function Taps({ onTap }: Required<Pick<Props, 'onTap'>>): null {
  const map = useMap();
  useEffect(
    () => map.on('click', ({ lngLat: { lat, lng } }) => onTap({ lat, lng })).unsubscribe,
    [map, onTap],
  );
  return null;
}

function toPins(vehicles: CrewVehicle[]): MapVehicle[] {
  return vehicles.flatMap(({ id, type, street, job }) =>
    street ? [{ id, type, ...street, state: job ? 'in_trip' : 'maintenance' } as const] : [],
  );
}

export function WorkMap({ label, vehicles, zones, mark, centre, onOpen, onTap }: Props): ReactNode {
  const pins = useMemo(() => toPins(vehicles), [vehicles]);
  const path = useMemo(() => (mark ? [toPosition(mark)] : []), [mark]);
  // Framed once, or the map would jump from under the finger at every new position.
  const [frame] = useState(() => {
    const shown = [...path, ...pins.slice(0, FRAMED_COUNT).map(toPosition)];
    return frameOf(shown.length > 0 ? shown : [toPosition(centre)]);
  });
  return (
    <MapView label={label} frame={frame} className={classes.map}>
      <ZoneLayer zones={zones} />
      <FleetLayer vehicles={pins} onOpen={onOpen} forThumbs />
      <RouteLayer path={path} />
      {onTap && <Taps onTap={onTap} />}
    </MapView>
  );
}
