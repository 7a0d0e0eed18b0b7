import { describe, expect, it } from 'vitest';
import { useSandbox } from '../../testing';
import { realDataPath } from '../../testing/real-data';
import { DEMO_TARIFFS } from '../demo';
import { readCityFolder } from './read-city-folder';

const THE_HAGUE = realDataPath('cities/cooltra-the-hague');
const sandbox = await useSandbox({ demo: false, cityFolders: [THE_HAGUE] });

describe('Cooltra in The Hague, GBFS 3.0', () => {
  it('has its known counts, area and price', () => {
    const { city, vehicles, vehiclesOnLegalGround, areaKm2 } = readCityFolder(THE_HAGUE);
    expect(vehicles.filter(({ type }) => type === 'scooter')).toHaveLength(489);
    expect(vehicles.filter(({ state }) => state === 'available')).toHaveLength(383);
    expect(vehiclesOnLegalGround).toBe(420);
    expect(areaKm2).toBeCloseTo(39.2, 1);
    expect(city.tariffs).toEqual({
      scooter: { unlockFeeCents: 0, perMinuteCents: 38, pausedPerMinuteCents: 15 },
    });
  });

  it('puts 368 mopeds on the map, leaving out 13 that stand kilometres outside the area', async () => {
    const [city] = (await sandbox.call('GET /cities')).items;
    const rider = await sandbox.rider();
    const { items } = await rider.call('GET /vehicles', { query: { cityId: city?.id ?? '' } });
    expect(items).toHaveLength(368);
  });
});

describe('Ryde in Oslo, GBFS 2.3', () => {
  it('has its known counts, short plates and the demo tariffs', () => {
    const { city, vehicles, vehiclesOnLegalGround } = readCityFolder(
      realDataPath('cities/ryde-oslo'),
    );
    expect(new Set(vehicles.map(({ plate }) => plate)).size).toBe(5154);
    expect(vehicles.every(({ plate }) => plate.length === 6)).toBe(true);
    expect(vehiclesOnLegalGround).toBe(4950);
    expect(city.tariffs.scooter).toEqual(DEMO_TARIFFS.scooter);
  });
});
