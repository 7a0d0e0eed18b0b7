import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { startTestSandbox } from '@scooter/sandbox/testing';
import { openFleetOfOne } from '@scooter/sandbox/testing/fleet';
import { handshake, newImei, ScriptedBox } from '@scooter/sandbox/testing/scripted-box';
import { expect, it, onTestFinished } from 'vitest';

it('serves a box over TLS, and then none without', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'gateway-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(folder, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost'.split(' ');
  execFileSync('openssl', [...request, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const secure = await startTestSandbox({
    demo: false,
    settings: { TELTONIKA_TLS_CERT_FILE: cert, TELTONIKA_TLS_KEY_FILE: key },
  });
  onTestFinished(secure.close);
  const { fleet } = secure.server;
  const imei = newImei();
  const { id } = await openFleetOfOne(secure, { imei, profile: 'askoll' });
  const address = { host: '127.0.0.1', port: fleet.channels.boxes.port };
  const open = () =>
    new ScriptedBox(connect({ ...address, servername: 'localhost', ca: readFileSync(cert) }));

  const [older, box] = [open(), open()];
  for (const each of [older, box]) expect(await each.exchange(handshake(imei))).toBe(1);
  await older.closed;
  expect(
    await box.send({ atMs: secure.clock.now().getTime(), lat: 1, lng: 1, batteryPct: 9 }),
  ).toBe(1);
  expect(fleet.get(id).batteryPct).toBe(9);
  await expect(ScriptedBox.connect(address.port, imei)).rejects.toThrow('refused');
});
