import { Button } from '@mantine/core';
import { VEHICLE_STATES, type VehicleState } from '@scooter/core';
import type { LatLng, Zones } from '@scooter/core/api';
import { useMemo, useState, type ReactNode } from 'react';
import type { MapVehicle } from '../../types/fleet';
import { StatusTag } from '../data/StatusTag';
import { VEHICLE_STATUSES } from '../format/labels';
import { formatNumber } from '../format/numbers';
import { FleetLayer } from '../map/FleetLayer';
import { frameOfCity } from '../map/geometry';
import { MapOverlay, MapView } from '../map/MapView';
import { ZoneLayer } from '../map/ZoneLayer';
import classes from './today.module.css';

interface Props {
  centre: LatLng;
  zones: Zones;
  vehicles: MapVehicle[];
  counts: Record<VehicleState, number>;
  onOpen: (vehicleId: string) => void;
}

/** The live fleet. Its legend is also a filter, so that states are not told by colour alone. */
export default function FleetMap({ centre, zones, vehicles, counts, onOpen }: Props): ReactNode {
  const [onlyState, setOnlyState] = useState<VehicleState | null>(null);
  const frame = useMemo(() => frameOfCity(centre, zones), [centre, zones]);
  const shown = useMemo(
    () => (onlyState ? vehicles.filter(({ state }) => state === onlyState) : vehicles),
    [vehicles, onlyState],
  );
  return (
    <MapView label="Live fleet map" frame={frame} className={classes.map}>
      <ZoneLayer zones={zones} />
      <FleetLayer vehicles={shown} onOpen={onOpen} />
      <MapOverlay label="Show only one state">
        {VEHICLE_STATES.map((state) => (
          <Button
            key={state}
            size="xs"
            px="xs"
            variant="default"
            className={classes.legend}
            aria-pressed={state === onlyState}
            rightSection={formatNumber(counts[state])}
            onClick={() => setOnlyState(state === onlyState ? null : state)}
          >
            <StatusTag {...VEHICLE_STATUSES[state]} />
          </Button>
        ))}
      </MapOverlay>
    </MapView>
  );
}
