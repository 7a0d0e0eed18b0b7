import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { seededRandom } from '../../seeded-random';
import { twinBox } from './imei';
import { Modem } from './modem';
import { encodeRecord, handshake, recordFrame } from './wire';

const { imei } = twinBox(1);
const GET_INFO = Buffer.from('000000000000000F0C010500000007676574696E666F0100004312', 'hex');
const ack = (count: number) => Buffer.of(0, 0, 0, count);
const recordAt = (atMs: number) =>
  encodeRecord({ atMs, lat: 1, lng: -1, satellites: 9, speedKmh: 0, eventId: 0, values: [] });

/** A modem, and a server that says only what the test tells it to. */
async function openLine(random = () => 0.99) {
  const server = createServer({ noDelay: true }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const modem = new Modem(imei, () => ({ host: '127.0.0.1', port }), random);
  onTestFinished(() => {
    modem.close();
    server.close();
  });
  async function accept() {
    const [socket] = (await once(server, 'connection')) as [Socket];
    const chunks: Buffer[] = [];
    socket.on('data', (chunk) => chunks.push(chunk)).on('error', () => undefined);
    async function hear(bytes: Buffer) {
      await vi.waitUntil(() => Buffer.concat(chunks).includes(bytes), {
        interval: 2,
        timeout: 20_000,
      });
      return chunks.splice(0);
    }
    await hear(handshake(imei));
    socket.write(Buffer.of(1));
    return { socket, hear };
  }
  return { modem, accept };
}

it('sends a frame again after a wrong count, and again on a new connection', async () => {
  const { modem, accept } = await openLine();
  const records = [recordAt(1), recordAt(2)];
  const { bytes } = recordFrame(records);
  modem.send(records);
  const first = await accept();
  for (const count of [0, 1]) {
    await first.hear(bytes);
    first.socket.write(ack(count));
  }
  await first.hear(bytes);
  first.socket.destroy();
  const second = await accept();
  await second.hear(bytes);
  second.socket.write(ack(2));
  await once(modem, 'rested');
});

it('tells a command from the acknowledgement that it is joined to', async () => {
  const { modem, accept } = await openLine();
  modem.send([recordAt(1)]);
  const { socket, hear } = await accept();
  await hear(recordAt(1));
  socket.write(Buffer.concat([ack(0), GET_INFO]));
  expect(await once(modem, 'command')).toEqual(['getinfo']);
});

it('keeps frames within 1,280 bytes, cuts some, and puts keep-alives between them', async () => {
  const { modem, accept } = await openLine(seededRandom('line'));
  const records = Array.from({ length: 700 }, (_, index) => recordAt(index));
  modem.send(records);
  const { socket, hear } = await accept();
  const heard: Buffer[][] = [];
  while (records.length > 0) {
    const { bytes, count } = recordFrame(records);
    expect(bytes.length).toBeLessThanOrEqual(1280);
    heard.push(await hear(bytes));
    records.splice(0, count);
    socket.write(ack(count));
  }
  expect(heard.some((chunks) => chunks.length > 1)).toBe(true);
  expect(heard.some(([first]) => first?.[0] === 0xff)).toBe(true);
});
