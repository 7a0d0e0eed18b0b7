import { expect, test } from 'vitest';
import type { MapVehicle } from '../../types/fleet';
import { fleetChanges } from './fleetChanges';

const vehicle = (id: string, change: Partial<MapVehicle> = {}): MapVehicle => ({
  id,
  type: 'scooter',
  state: 'available',
  lat: 41,
  lng: 2,
  ...change,
});

test('a fleet that stands still sends the map nothing', () => {
  expect(fleetChanges([vehicle('a')], [vehicle('a')])).toEqual({ add: [], remove: [] });
});

test('only vehicles that moved, changed state, came or left are redrawn', () => {
  const { add, remove } = fleetChanges(
    ['still', 'moved', 'reserved', 'left'].map((id) => vehicle(id)),
    [
      vehicle('still'),
      vehicle('moved', { lng: 3 }),
      vehicle('reserved', { state: 'reserved' }),
      vehicle('came'),
    ],
  );
  expect(remove).toEqual(['moved', 'reserved', 'left']);
  expect(add).toMatchObject([
    { properties: { id: 'moved' }, geometry: { coordinates: [3, 41] } },
    { properties: { id: 'reserved', pin: 'scooter:reserved' } },
    { properties: { id: 'came' } },
  ]);
});
