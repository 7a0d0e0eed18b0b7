import type { StandIn, StandInOptions } from '../stand-in';
import { plant } from './city-seed';
import { demoCities } from './demo';

export function startCities({ demo }: StandInOptions): StandIn {
  const seeds = demo ? demoCities() : [];
  return {
    async attach({ server }) {
      for (const seed of seeds) await plant(server, seed);
    },
  };
}
