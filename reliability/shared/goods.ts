import type { Client } from '@scooter/sandbox/testing/client';
import { TEST_CENTRE } from '@scooter/sandbox/testing/zones';
import { addMs, DAY_MS } from '@scooter/server';

export interface Goods {
  packId: string;
  pointId: string;
}

export const PROMO = { code: 'FAULTS', maxUsesPerUser: 3 };
/** Only one, so that even a few riders compete for it. */
export const RENTAL = { model: '125cc', stock: 1 };

/** Dear, since these riders ride all day, and a fare that best price takes off tests little else. */
export const DAY_PASS_CENTS = 9900;

const currency = 'EUR';

/** Offers one of everything that can be bought, through the staff API. */
export async function offerGoods(admin: Client, now: Date): Promise<Goods> {
  return { packId: await stockShop(admin, now), pointId: await openRentalPoint(admin) };
}

async function stockShop(admin: Client, now: Date): Promise<string> {
  await admin.call('PUT /ops/passes', {
    body: { durationHours: 24, priceCents: DAY_PASS_CENTS, currency, active: true },
  });
  await admin.call('POST /ops/promotions', {
    body: {
      ...PROMO,
      title: 'Two euros',
      creditCents: 200,
      currency,
      validFrom: addMs(now, -DAY_MS).toISOString(),
      validTo: addMs(now, 1000 * DAY_MS).toISOString(),
    },
  });
  const body = { priceCents: 500, bonusCents: 50, currency } as const;
  return (await admin.call('POST /ops/packs', { body })).id;
}

async function openRentalPoint(admin: Client): Promise<string> {
  const point = await admin.call('POST /ops/rental-points', {
    body: {
      ...TEST_CENTRE,
      name: 'Milan Duomo',
      address: 'Piazza del Duomo, Milan, Italy',
      timeZone: 'Europe/Rome',
      currency,
      opensAt: '09:00',
      closesAt: '20:00',
      lateCancelFeeDays: 1,
      offers: [{ ...RENTAL, dayCents: 4000, monthCents: 17_900, categories: ['A1'] }],
    },
  });
  return point.id;
}
