import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { useSandbox, type Rider } from '@scooter/sandbox/testing';
import { licenceForm, signIn, storedFiles } from '@scooter/sandbox/testing/accounts';
import { checkBooks } from '@scooter/sandbox/testing/books';
import {
  beginRide,
  freshVehicle,
  parkingPhoto,
  reserve,
  wholeRide,
} from '@scooter/sandbox/testing/ride';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

const sandbox = await useSandbox({ photosInFolder: true });
const admin = await sandbox.admin();
const { db } = sandbox.server.platform;
const { simulator } = sandbox.standIns.stripe;

const liveCustomers = () => simulator.customers().filter(({ deleted }) => !deleted);

const NAME = 'Zenobia Quillfeather';
const BIRTH_DATE = '1987-06-23';
const LICENCE_NUMBER = 'ZQ77331199';
const PUSH_TOKEN = 'ExponentPushToken[zq-phone]';

/** As both apps send it, so that the stored answers are searched too. */
const once = () => ({ idempotencyKey: randomUUID() });

/** The tables and files in which any of these appears. */
async function placesHolding(traces: string[]): Promise<string[]> {
  const places: string[] = [];
  const note = (place: string, content: string): void => {
    const held = traces.filter((trace) => content.toLowerCase().includes(trace.toLowerCase()));
    places.push(...held.map((trace) => `${place}: ${trace}`));
  };
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  for (const { name } of tables.rows) {
    const { rows } = await db.execute(
      sql`select entry::text from ${sql.identifier(name)} as entry`,
    );
    note(name, JSON.stringify(rows));
  }
  for (const path of await storedFiles(sandbox)) note(path, await readFile(path, 'latin1'));
  return places;
}

async function signUp(rider: Rider): Promise<void> {
  await rider.call('PATCH /me', {
    body: { name: NAME, birthDate: BIRTH_DATE, acceptTerms: true, notificationsOn: true },
  });
  await rider.call('PUT /me/push-token', { body: { token: PUSH_TOKEN } });
  const front = await sharp(await parkingPhoto())
    .withExif({ IFD0: { Artist: NAME } })
    .toBuffer();
  // Each life needs its own, as the one before ended with a block.
  const number = LICENCE_NUMBER + rider.userId.slice(-6);
  const send = async () =>
    rider.call('POST /me/licence', {
      body: await licenceForm({ front, number, categories: 'A,B' }),
      ...once(),
    });
  await admin.call('POST /ops/licences/:id/reject', {
    params: await send(),
    body: { reason: `${NAME} is misspelt` },
    ...once(),
  });
  await admin.call('POST /ops/licences/:id/approve', { params: await send(), ...once() });
}

async function changeDetails(rider: Rider): Promise<void> {
  const seen = { name: `${NAME} Jr`, birthDate: BIRTH_DATE };
  const { licence } = await rider.call('PATCH /me', { body: seen });
  await admin.call('POST /ops/licences/:id/approve', {
    params: licence!,
    body: { seen },
    ...once(),
  });
  await rider.call('PATCH /me', { body: { name: `${NAME} Sr` } });
  const email = `${NAME.replace(' ', '.').toLowerCase()}@example.org`;
  await rider.call('POST /me/contact/otp', { body: { email }, ...once() });
  const code = await sandbox.codeSentTo(email);
  await rider.call('POST /me/contact/verify', { body: { email, code }, ...once() });
}

async function addCard(rider: Rider): Promise<void> {
  const { setupIntentId, clientSecret } = await rider.call('POST /wallet/cards/setup', once());
  await sandbox.sandbox('stripe/confirm-setup', { clientSecret, testCard: 'pm_card_visa' });
  await rider.call('POST /wallet/cards', { body: { setupIntentId }, ...once() });
}

async function rideAndComplain(rider: Rider): Promise<void> {
  const { params } = await wholeRide(sandbox, { rider });
  await admin.call('POST /ops/trips/:id/photo-review', {
    params,
    body: { verdict: 'bad', note: `${NAME} again` },
    ...once(),
  });
  // Past the time in which a fault would make the ride free.
  await sandbox.advance(200);
  const report = await rider.call('POST /trips/:id/damage', {
    params,
    body: { part: 'brakes', description: `Call ${NAME}` },
    ...once(),
  });
  await rider.call('PUT /damage-reports/:id/photo', {
    params: { id: report.id },
    body: await parkingPhoto(),
  });
  await rider.call('POST /trips/:id/dispute', {
    params,
    body: { reason: `Too much, says ${NAME}` },
    ...once(),
  });
  await admin.call('POST /ops/trips/:id/refund', {
    params,
    body: { amountCents: 50, note: `Sorry, ${NAME}` },
    ...once(),
  });
}

async function bookAndCancel(rider: Rider): Promise<void> {
  const [point] = (await rider.call('GET /rental-points')).items;
  const stay = {
    pointId: point?.id ?? '',
    model: point?.models[0] ?? '',
    startDate: '2030-06-01',
    endDate: '2030-06-03',
  };
  const params = await rider.call('POST /long-rentals', { body: stay, ...once() });
  expect((await rider.send('DELETE /me')).status).toBe(409);
  await rider.call('POST /long-rentals/:id/cancel', { params, ...once() });
}

async function hearFromStaff({ userId }: Rider): Promise<void> {
  const params = { id: userId };
  await admin.call('POST /ops/riders/:id/goodwill', {
    params,
    body: { amountCents: 200, currency: 'EUR', reason: `For ${NAME}` },
    ...once(),
  });
  await admin.call('POST /ops/riders/:id/block', {
    params,
    body: { reason: `${NAME} was rude` },
    ...once(),
  });
}

describe.each([
  [{ email: 'zq.rider@example.org' }, 'zq.rider'],
  [{ phone: '+34677889911' }, '677889911'],
])('after a full life as %j', (contact, contactTrace) => {
  const traces = [...NAME.split(' '), BIRTH_DATE, LICENCE_NUMBER, PUSH_TOKEN, contactTrace];

  it('exports the rider’s data, then deletes every trace of them', async () => {
    const [filesBefore, customersBefore] = [await storedFiles(sandbox), liveCustomers()];
    const rider = await signIn(sandbox, contact);
    for (const live of [
      signUp,
      changeDetails,
      addCard,
      rideAndComplain,
      bookAndCancel,
      hearFromStaff,
    ])
      await live(rider);
    const exported = JSON.stringify(await rider.call('GET /me/export'));
    expect(traces.filter((trace) => !exported.includes(trace))).toEqual([]);
    expect(await placesHolding(traces)).toContain(`licences: ${LICENCE_NUMBER}`);

    expect((await rider.send('DELETE /me')).status).toBe(204);

    expect(await storedFiles(sandbox)).toEqual(filesBefore);
    expect(liveCustomers()).toEqual(customersBefore);
    expect((await rider.send('GET /me')).status).toBe(401);
    expect(await placesHolding(traces)).toEqual([]);
    await checkBooks(sandbox);
    const again = await signIn(sandbox, contact);
    expect(again.userId).not.toBe(rider.userId);
    expect(await again.call('GET /me')).toMatchObject({
      name: null,
      licence: null,
      creditCents: 0,
    });
  });
});

describe('deleting an account', () => {
  it('is refused during a trip, which comes before any other reason', async () => {
    const { rider } = await beginRide(sandbox);
    const [pack] = (await rider.call('GET /packs')).items;
    await sandbox.setStripe({ outage: true });
    onTestFinished(() => sandbox.setStripe({ outage: false }));
    await rider.call('POST /packs/:id/purchase', { params: { id: pack?.id ?? '' } });

    const { status, body } = await rider.send('DELETE /me');
    expect([status, body.message]).toEqual([409, 'End your trip first']);
  });

  it('is refused with a debt, and changes nothing', async () => {
    const { rider } = await wholeRide(sandbox, { rider: await sandbox.rider({ testCard: null }) });
    const before = await rider.call('GET /me');

    expect((await rider.send('DELETE /me')).status).toBe(409);
    expect(await rider.call('GET /me')).toEqual(before);
  });

  it('can be warned of a dispute that is still open, and only of the rider’s own', async () => {
    const [{ rider, params }, other] = [await wholeRide(sandbox), await sandbox.rider()];
    const disputesOf = async (who: Rider) => (await who.call('GET /me/disputes')).items;
    await rider.call('POST /trips/:id/dispute', { params, body: { reason: 'Too much' } });
    expect([await disputesOf(rider), await disputesOf(other)]).toMatchObject([[params], []]);

    await admin.call('POST /ops/trips/:id/uphold', { params, body: { note: 'It is right' } });
    expect(await disputesOf(rider)).toEqual([]);
  });

  it('frees a reserved vehicle', async () => {
    const rider = await sandbox.rider();
    const vehicle = await freshVehicle(rider);
    await reserve(rider, vehicle);
    await rider.call('DELETE /me');

    expect((await reserve(await sandbox.rider(), vehicle)).status).toBe('active');
  });

  it('goes through while Stripe is down, and removes the customer when it is back', async () => {
    const customersBefore = liveCustomers();
    const rider = await sandbox.rider();
    await sandbox.setStripe({ outage: true });
    await rider.call('DELETE /me');
    expect(liveCustomers()).toHaveLength(customersBefore.length + 1);

    await sandbox.setStripe({ outage: false });
    await sandbox.advance(60);
    expect(liveCustomers()).toEqual(customersBefore);
  });
});
