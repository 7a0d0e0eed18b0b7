import { startTestSandbox } from '@scooter/sandbox/testing';
import { FittedBox } from '@scooter/sandbox/testing/fitted-box';
import {
  askollFrame,
  handshake,
  newImei,
  ScriptedBox,
} from '@scooter/sandbox/testing/scripted-box';
import { afterAll, afterEach, expect, it } from 'vitest';
import { loadConfig } from '../../../platform';

const settings = { TELTONIKA_NETWORKS: '10.0.0.0/8, 127.0.0.1' };
const sandbox = await startTestSandbox({ demo: false, settings });
afterAll(sandbox.close);
const { port } = sandbox.server.fleet.channels.boxes;

const bystander = await FittedBox.create(sandbox);
afterEach(async () => expect(await bystander.report({ locked: true })).toBe(1));

async function refusals(reason) {
  const { values } = await sandbox.server.platform.metrics
    .getSingleMetric('teltonika_refusals_total')
    .get();
  return values.find(({ labels }) => labels.reason === reason)?.value ?? 0;
}

async function expectRefusal(reason, act) {
  const before = await refusals(reason);
  await act();
  expect(await refusals(reason)).toBe(before + 1);
}

it('needs a list of networks, and a key with a certificate', () => {
  const given = { TELTONIKA_PORT: '5027', TELTONIKA_TLS_CERT_FILE: 'cert.pem' };
  expect(() => loadConfig(given)).toThrow(
    /NETWORKS is missing\s+TELTONIKA_TLS_KEY_FILE is missing/,
  );
  expect(() => loadConfig({})).not.toThrow(/TELTONIKA/);
});

// Only Linux answers on every loopback address.
it.runIf(process.platform === 'linux')('hangs up on an unlisted network', () =>
  expectRefusal('unlisted_network', async () => {
    const box = await ScriptedBox.open(port, '127.0.0.2');
    expect(await box.exchange(handshake(bystander.imei))).toBeNull();
  }),
);

it('answers an unknown IMEI with 0, and hangs up', () =>
  expectRefusal('unknown_imei', async () => {
    const box = await ScriptedBox.open(port);
    expect(await box.exchange(handshake(newImei()))).toBe(0);
    await box.closed;
  }));

it('hangs up on what is no handshake', () =>
  expectRefusal('bad_handshake', async () => {
    const box = await ScriptedBox.open(port);
    expect(await box.exchange(Buffer.from('GET / HTTP/1.1\r\n'))).toBeNull();
  }));

it('hangs up on a handshake that stalls', () =>
  expectRefusal('stalled_handshake', async () => {
    const box = await ScriptedBox.open(port);
    expect(await box.exchange(handshake(bystander.imei).subarray(0, 9))).toBeNull();
  }));

it.each([
  ['oversized_frame', '0000000000000501'],
  ['malformed_frame', '0102030400000010'],
])('hangs up on the header of a frame: %s', (reason, header) =>
  expectRefusal(reason, async () => {
    const { box } = await FittedBox.create(sandbox);
    expect(await box.exchange(Buffer.from(header, 'hex'))).toBeNull();
  }),
);

it('asks again for a frame with a bad CRC, and hangs up on the third in a row', async () => {
  const fitted = await FittedBox.create(sandbox);
  const { box, id } = fitted;
  const frame = askollFrame(fitted.moment({ locked: true, batteryPct: 41 }));
  const damaged = Buffer.from(frame).fill(7, 20, 21);
  await expectRefusal('bad_crc', async () => expect(await box.exchange(damaged)).toBe(0));
  expect(sandbox.server.fleet.get(id).batteryPct).toBe(80);
  expect(await box.exchange(frame)).toBe(1);
  expect(sandbox.server.fleet.get(id).batteryPct).toBe(41);
  for (const answer of [0, 0, null]) expect(await box.exchange(damaged)).toBe(answer);
});
