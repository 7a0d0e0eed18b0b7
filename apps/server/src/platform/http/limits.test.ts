import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES, MAX_PAGE_SIZE, MAX_PHOTO_BYTES } from '@scooter/core/api';
import { useSandbox } from '@scooter/sandbox/testing';
import { licenceForm, signIn } from '@scooter/sandbox/testing/accounts';
import { beginRide } from '@scooter/sandbox/testing/ride';
import { describe, expect, it, onTestFinished } from 'vitest';

const JSON_LIMIT_BYTES = 64 * 1024;
const sandbox = await useSandbox();
const { rider, params, vehicle } = await beginRide(sandbox);

const tooLarge = (limit) => ({
  status: 413,
  body: { code: 'too_large', message: expect.stringContaining(limit) },
});

describe('size', () => {
  it('takes JSON up to 64 KB', async () => {
    const patch = (bytes) => rider.send('PATCH /me', { body: '{}'.padEnd(bytes) });
    expect((await patch(JSON_LIMIT_BYTES)).status).toBe(200);
    expect(await patch(JSON_LIMIT_BYTES + 1)).toMatchObject(tooLarge('64 KB'));
  });

  it('takes an administrator’s JSON up to 1 MB', async () => {
    const body = '{}'.padEnd(1024 ** 2 + 1);
    const reply = await (await sandbox.admin()).send('POST /ops/terms', { body });
    expect(reply).toMatchObject(tooLarge('1 MB'));
  });

  it('refuses a parking photo over 10 MB', async () => {
    const body = Buffer.alloc(MAX_PHOTO_BYTES + 1);
    const reply = await rider.send('PUT /trips/:id/photo', { params, body });
    expect(reply).toMatchObject(tooLarge('10 MB'));
  });

  it.each([1, 3])('refuses a licence photo of over %i times 10 MB', async (times) => {
    const body = await licenceForm({ front: Buffer.alloc(times * MAX_PHOTO_BYTES + 1) });
    const reply = await (await signIn(sandbox)).send('POST /me/licence', { body });
    expect(reply).toMatchObject(tooLarge('10 MB'));
  });

  it('refuses an import over 20 MB', async () => {
    const request = { params: { id: vehicle.cityId }, body: Buffer.alloc(MAX_IMPORT_BYTES + 1) };
    const reply = await (await sandbox.admin()).send('POST /ops/cities/:id/zones', request);
    expect(reply).toMatchObject(tooLarge('20 MB'));
  });

  it('refuses an address and headers of over 16 KB', async () => {
    const reply = await rider.request('GET', `/cities?${'a'.repeat(17 * 1024)}`);
    expect(reply).toMatchObject({ ...tooLarge('16 KB'), status: 431 });
  });

  it('refuses a body that does not say how long it is', async () => {
    const response = await fetch(`${sandbox.url}/auth/otp`, {
      method: 'POST',
      duplex: 'half',
      body: Readable.from(Array(100).fill(Buffer.alloc(JSON_LIMIT_BYTES))),
    });
    expect({ status: response.status, body: await response.json() }).toMatchObject(
      tooLarge('64 KB'),
    );
  });
});

describe('a refused upload', () => {
  const UPLOAD_BYTES = 3 * MAX_PHOTO_BYTES;

  function announceUpload() {
    const { port, hostname } = new URL(sandbox.url);
    const socket = connect(Number(port), hostname);
    onTestFinished(() => void socket.destroy());
    socket.write(
      `PUT /trips/${params.id}/photo HTTP/1.1\r\nhost: ${hostname}\r\nconnection: close\r\n` +
        `content-type: image/jpeg\r\ncontent-length: ${UPLOAD_BYTES}\r\n\r\n`,
    );
    return socket;
  }

  it('is answered before any of it is sent', async () => {
    const [answer] = await once(announceUpload(), 'data');
    expect(String(answer)).toMatch(/^HTTP\/1.1 413 /);
  });

  it('is answered to a client that reads only after sending it all', async () => {
    const socket = announceUpload();
    socket.write(Buffer.alloc(UPLOAD_BYTES));
    await once(socket, 'drain');
    expect(await text(socket)).toMatch(/^HTTP\/1.1 413 .*"code":"too_large"/s);
  });
});

it('takes JSON up to 32 levels deep', async () => {
  const patch = (levels) =>
    rider.send('PATCH /me', { body: `{"a":${'['.repeat(levels - 1)}${']'.repeat(levels - 1)}}` });
  expect((await patch(32)).status).toBe(200);
  for (const levels of [33, 30_000])
    expect(await patch(levels)).toMatchObject({ status: 400, body: { code: 'too_deep' } });
});

it('gives pages of up to 100 items', async () => {
  const admin = await sandbox.admin();
  const page = (limit) =>
    admin.send('GET /ops/vehicles', { query: { cityId: vehicle.cityId, limit } });
  expect((await page(MAX_PAGE_SIZE)).body.items).toHaveLength(100);
  expect((await page(MAX_PAGE_SIZE + 1)).status).toBe(400);
});
