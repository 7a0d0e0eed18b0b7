import { randomBytes } from 'node:crypto';
import { LICENCE_CATEGORIES, utcDateOf } from '@scooter/core';
import { lockRider, updateRider, type Server } from '@scooter/server';
import { saveTestCard } from '../stripe';
import { licencePicture } from './licence-picture';

export interface RiderOptions {
  name?: string;
  testCard: string | null;
  referredByCode?: string | null;
}

const LICENCE_YEARS = 5;

/** Takes a rider through the server's own sign-up, short of the one-time code and the approval email. */
export async function createRider(
  server: Server,
  options: RiderOptions,
): Promise<{ token: string; userId: string }> {
  const tag = randomBytes(6).toString('hex');
  const contact = { kind: 'email', address: `rider-${tag}@lampo.example` } as const;
  const { token, userId } = await server.identity.signIns.beginForRider(contact, 'en');
  await fillProfile(
    server,
    userId,
    options.name ?? `Rider ${tag}`,
    options.referredByCode ?? undefined,
  );
  await addApprovedLicence(server, userId, `SANDBOX${tag.toUpperCase()}`);
  if (options.testCard !== null) await saveTestCard(server, userId, options.testCard);
  return { token, userId };
}

async function fillProfile(
  { platform }: Server,
  userId: string,
  name: string,
  referredByCode?: string,
): Promise<void> {
  const profile = { name, birthDate: '1990-01-01', acceptTerms: true, referredByCode };
  await platform.db.transaction(async (tx) =>
    updateRider(await lockRider(tx, userId), profile, platform.clock.now()),
  );
}

async function addApprovedLicence(
  { identity: { licences }, platform }: Server,
  userId: string,
  number: string,
): Promise<void> {
  const expiry = platform.clock.now();
  expiry.setUTCFullYear(expiry.getUTCFullYear() + LICENCE_YEARS);
  const picture = await licencePicture();
  const { id } = await licences.submit(userId, {
    front: picture,
    back: picture,
    number,
    expiry: utcDateOf(expiry),
    categories: [...LICENCE_CATEGORIES],
  });
  await platform.db.transaction((tx) => licences.approve(tx, id));
}
