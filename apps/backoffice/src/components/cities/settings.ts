import type { CitySettings } from '@scooter/core/api';

interface Setting {
  key: keyof CitySettings;
  label: string;
  unit?: string;
  effect: string;
}

export const SETTINGS: Setting[] = [
  {
    key: 'idlePauseMinutes',
    label: 'Longest standstill',
    unit: 'min',
    effect: 'Then the trip is paused for the rider.',
  },
  {
    key: 'maxPauseMinutes',
    label: 'Longest pause',
    unit: 'min',
    effect: 'Then the trip is ended.',
  },
  {
    key: 'silentMinutes',
    label: 'Longest silence',
    unit: 'min',
    effect: 'Then the vehicle leaves the map.',
  },
  {
    key: 'minBatteryPct',
    label: 'Lowest battery',
    unit: '%',
    effect: 'Below it, the vehicle leaves the map.',
  },
  {
    key: 'unusedReservationsPerHour',
    label: 'Unused reservations',
    effect: 'This many in an hour mean a wait.',
  },
];
