import {
  addMs,
  allPacks,
  createPack,
  createPromotion,
  DAY_MS,
  setPassOffer,
  setReferralReward,
  setSupportContacts,
  type Tx,
} from '@scooter/server';
import type { StandIn } from '../stand-in';

const currency = 'EUR';

/** The United Kingdom keeps these numbers for fiction, so they ring nobody. */
const CONTACTS = {
  email: null,
  phone: '+44 20 7946 0100',
  insurerName: 'Example Insurance',
  insurerPolicy: 'DEMO-0001',
  insurerPhone: '+44 20 7946 0200',
};

const PACKS = [
  { priceCents: 1000, bonusCents: 100 },
  { priceCents: 2000, bonusCents: 500 },
  { priceCents: 4500, bonusCents: 1500 },
];

const PASSES = [
  { durationHours: 24, priceCents: 2900 },
  { durationHours: 48, priceCents: 4900 },
] as const;

/** Long enough that skipping time does not end the offer by accident. */
const WELCOME_DAYS = 20 * 365;

export function startShop(): StandIn {
  return {
    attach: ({ server: { platform } }) =>
      platform.db.transaction(async (tx) => {
        // Packs are never deleted, so once there are any, whatever staff changed since is left alone.
        if ((await allPacks(tx)).length === 0) await stockShop(tx, platform.clock.now());
      }),
  };
}

async function stockShop(tx: Tx, now: Date): Promise<void> {
  for (const pack of PACKS) await createPack(tx, { ...pack, currency });
  for (const pass of PASSES) await setPassOffer(tx, { ...pass, currency, active: true });
  await setReferralReward(tx, { currency, rewardCents: 500 });
  await setSupportContacts(tx, CONTACTS);
  await createPromotion(tx, {
    code: 'WELCOME5',
    title: '€5 towards your first rides',
    titles: {
      es: '5 € para tus primeros viajes',
      fr: '5 € pour vos premiers trajets',
      it: '5 € per le tue prime corse',
    },
    creditCents: 500,
    currency,
    validFrom: now,
    validTo: addMs(now, WELCOME_DAYS * DAY_MS),
    maxUsesPerUser: 1,
    publishedAt: now,
  });
}
