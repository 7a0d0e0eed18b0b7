import { createParkingIndex, distanceM } from '@scooter/core';
import { describe, expect, it } from 'vitest';
import { demoCities } from '.';

describe.each(demoCities())('$city.name', ({ city, vehicles }) => {
  it('has its centre and every vehicle on legal ground', () => {
    const parking = city.zones && createParkingIndex(city.zones);
    expect([city.centre, ...vehicles].filter((point) => !parking?.allows(point))).toEqual([]);
  });

  it('has charged vehicles of each priced type a short walk from its centre', () => {
    const near = vehicles.filter(
      (vehicle) => distanceM(vehicle, city.centre) <= 300 && Number(vehicle.batteryPct) >= 20,
    );
    expect(new Set(near.map(({ type }) => type))).toEqual(new Set(Object.keys(city.tariffs)));
  });
});

it('draws the same cities on every run', () => {
  expect(demoCities()).toEqual(demoCities());
});
