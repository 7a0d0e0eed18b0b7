import { inThrowawayFolder } from '@scooter/sandbox/services';
import { Client } from '@scooter/sandbox/testing/client';
import { assert, expect, it, onTestFinished } from 'vitest';
import { readFixture, unpackData } from './fixture';
import { INSTALLS } from './installations';

const DAY_SECONDS = 86_400;

it('closes a booking that version 1.0 stored, once it has become a no-show', async () => {
  const { startedAt, people } = readFixture('1.0', 'folder');
  const installation = await inThrowawayFolder(async (folder, onClose) => {
    await unpackData('1.0', 'folder', folder);
    return INSTALLS.folder(folder, new Date(startedAt), onClose);
  });
  onTestFinished(() => installation.close());
  const renter = new Client(installation.url, people.renter.token);
  const [booking] = (await renter.call('GET /long-rentals')).items;
  assert(booking);

  await installation.advance(11 * DAY_SECONDS);

  expect(await renter.call('GET /long-rentals/:id', { params: { id: booking.id } })).toMatchObject({
    cancelledAs: 'no_show',
    refundCents: booking.priceCents - booking.lateCancelFeeCents,
  });
});
