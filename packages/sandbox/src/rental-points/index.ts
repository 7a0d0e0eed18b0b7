import type { RequestOf } from '@scooter/core/api';
import { createPoint, listPoints } from '@scooter/server';
import type { StandIn, StandInOptions } from '../stand-in';

type PointForm = RequestOf<'POST /ops/rental-points'>['body'];

const MODELS: PointForm['offers'] = [
  {
    model: '50cc',
    dayCents: 2900,
    monthCents: 12_900,
    categories: ['AM', 'A1', 'A2', 'A', 'B'],
    stock: 8,
  },
  { model: '125cc', dayCents: 4000, monthCents: 17_900, categories: ['A1', 'A2', 'A'], stock: 6 },
  { model: '300cc', dayCents: 6500, monthCents: 32_900, categories: ['A2', 'A'], stock: 2 },
  { model: '700cc', dayCents: 9500, monthCents: 54_900, categories: ['A'], stock: 1 },
];

const PLACES: [name: string, address: string, lat: number, lng: number, timeZone: string][] = [
  ['Barcelona Port Vell', 'Passeig de Colom, Barcelona, Spain', 41.3785, 2.1804, 'Europe/Madrid'],
  ['Valencia Ruzafa', 'Carrer de Sueca, Valencia, Spain', 39.4617, -0.3761, 'Europe/Madrid'],
  ['Rome Termini', 'Via Marsala, Rome, Italy', 41.9017, 12.5032, 'Europe/Rome'],
  ['Milan Navigli', 'Ripa di Porta Ticinese, Milan, Italy', 45.4514, 9.1723, 'Europe/Rome'],
  ['Paris Bastille', 'Boulevard Beaumarchais, Paris, France', 48.8556, 2.3684, 'Europe/Paris'],
  [
    'Lisbon Cais do Sodré',
    'Avenida 24 de Julho, Lisbon, Portugal',
    38.7066,
    -9.1462,
    'Europe/Lisbon',
  ],
];

const DEMO_POINTS = PLACES.map(([name, address, lat, lng, timeZone]): PointForm => ({
  name,
  address,
  lat,
  lng,
  timeZone,
  currency: 'EUR',
  opensAt: '09:00',
  closesAt: '20:00',
  lateCancelFeeDays: 1,
  offers: MODELS,
}));

export function startRentalPoints({ demo }: StandInOptions): StandIn {
  return {
    async attach({
      server: {
        platform: { db, clock },
      },
    }) {
      if (!demo || (await listPoints(db, clock.now())).length > 0) return;
      await db.transaction(async (tx) => {
        for (const point of DEMO_POINTS) await createPoint(tx, point);
      });
    },
  };
}
