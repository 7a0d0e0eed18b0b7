import { Text } from '@mantine/core';
import { distanceM } from '@scooter/core';
import type { CrewNeed, CrewVehicle, LatLng } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { Status } from '../../types/look';
import { BatteryGauge } from '../data/BatteryGauge';
import { StatusTag } from '../data/StatusTag';
import { formatNumber } from '../format/numbers';
import { paths } from '../navigation/paths';
import classes from './crew.module.css';

const NEEDS: Record<CrewNeed, Status> = {
  alarm: { label: 'Alarm', tone: 'danger' },
  damage: { label: 'Damage', tone: 'danger' },
  outside_area: { label: 'Outside the area', tone: 'warning' },
  low_battery: { label: 'Low battery', tone: 'warning' },
  idle: { label: 'Idle for days', tone: 'muted' },
};

function holderStatus({ heldBy, job, isWithdrawn, isOnMap }: CrewVehicle): Status[] {
  if (job) return [{ label: job.isPickedUp ? 'Picked up' : 'Your job', tone: 'brand' }];
  if (heldBy) return [{ label: `With a ${heldBy}`, tone: 'bike' }];
  if (isWithdrawn) return [{ label: 'Out of service', tone: 'muted' }];
  return isOnMap ? [{ label: 'On the map', tone: 'good' }] : [];
}

export function WorkTags({ vehicle }: { vehicle: CrewVehicle }): ReactNode {
  const parts = [...new Set(vehicle.damage.map(({ part }) => part))].join(', ');
  const needs = vehicle.needs.map((need) =>
    need === 'damage' ? { ...NEEDS.damage, label: `Damage: ${parts}` } : NEEDS[need],
  );
  return (
    <div className={classes.tags}>
      {[...needs, ...holderStatus(vehicle)].map((status) => (
        <StatusTag key={status.label} {...status} />
      ))}
    </div>
  );
}

export function formatDistance(from: LatLng, to: LatLng): string {
  const metres = Math.round(distanceM(from, to) / 10) * 10;
  return metres < 1000 ? `${metres} m` : `${formatNumber(metres / 1000, 1)} km`;
}

export function WorkList({ vehicles, from }: { vehicles: CrewVehicle[]; from: LatLng }): ReactNode {
  return (
    <ul className={classes.rows} aria-label="Vehicles">
      {vehicles.map((vehicle) => (
        <li key={vehicle.id}>
          <Link to={paths.crewVehicle(vehicle.id)} className={`pressable ${classes.row}`}>
            <Text size="lg" fw={700}>
              {vehicle.plate}
            </Text>
            <Text size="lg" fw={600}>
              {vehicle.street && formatDistance(from, vehicle.street)}
            </Text>
            <WorkTags vehicle={vehicle} />
            {vehicle.street && <BatteryGauge pct={vehicle.street.batteryPct} />}
          </Link>
        </li>
      ))}
    </ul>
  );
}
