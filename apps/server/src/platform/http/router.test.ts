import { randomUUID } from 'node:crypto';
import { endpoints } from '@scooter/core/api';
import { Client, useSandbox } from '@scooter/sandbox/testing';
import { hire } from '@scooter/sandbox/testing/accounts';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createServer } from '../../server';

const sandbox = await useSandbox({ demo: false, settings: { LOG_LEVEL: 'error' } });
const rider = await sandbox.rider();
const admin = await sandbox.admin();
const { client: agent } = await hire(sandbox, 'agent');

const keysFor = (...accesses) =>
  Object.keys(endpoints).filter((key) => accesses.includes(endpoints[key].access));

/** The endpoints that answer this caller with any other status. */
async function answeringOtherThan(status, caller, keys) {
  expect(keys.length).toBeGreaterThan(0);
  const others = [];
  for (const key of keys) {
    const [method, path] = key.split(' ');
    const reply = await caller.request(method, path.replace(/:\w+/g, randomUUID()));
    if (reply.status !== status) others.push(`${key} answered ${reply.status}`);
  }
  return others;
}

/** Reads Fastify's tree, where each line continues the path of the one that it is indented under. */
function routesIn(tree) {
  const pathsByDepth = [];
  return tree.split('\n').flatMap((line) => {
    const [, indent, part, methods] = /^(.*?)── (\S+)(?: \((.+)\))?$/.exec(line) ?? [];
    if (!part) return [];
    const depth = Math.floor(indent.length / 4);
    pathsByDepth[depth] = (pathsByDepth[depth - 1] ?? '') + part;
    return (methods?.split(', ') ?? []).map((method) => `${method} ${pathsByDepth[depth]}`);
  });
}

it('serves every endpoint of the contract, and besides them only the two web apps', async () => {
  const { config } = sandbox.server.platform;
  const server = await createServer({ ...config, database: { dir: 'memory://' } });
  onTestFinished(server.close);
  await server.app.ready();

  const served = routesIn(server.app.printRoutes({ commonPrefix: true })).filter(
    (route) => !route.startsWith('HEAD '),
  );
  expect(served.sort()).toEqual([...Object.keys(endpoints), 'GET /app/*', 'GET /office/*'].sort());
});

describe('access', () => {
  const guarded = [...keysFor('rider', 'agent', 'admin'), 'PUT /trips/:id/photo'];

  it('asks for a token on every route that is not public', async () => {
    expect(await answeringOtherThan(401, sandbox, guarded)).toEqual([]);
  });

  it('refuses a made-up token everywhere', async () => {
    const stranger = new Client(sandbox.url, 'made-up');
    expect(await answeringOtherThan(401, stranger, guarded)).toEqual([]);
  });

  it('opens nothing under /ops to a rider, but for the staff’s own sign-in', async () => {
    const staffRoutes = Object.keys(endpoints).filter(
      (key) => key.includes(' /ops/') && !/\/ops\/auth\/(otp|verify)$/.test(key),
    );
    expect(await answeringOtherThan(403, rider, staffRoutes)).toEqual([]);
  });

  it('opens no administrator’s route to an agent', async () => {
    expect(await answeringOtherThan(403, agent, keysFor('admin'))).toEqual([]);
  });

  it('opens no rider’s route to staff', async () => {
    expect(await answeringOtherThan(403, admin, keysFor('rider'))).toEqual([]);
  });
});

it.each(['/cities', '/me', '/terms', '/nowhere'])(
  'sends security headers with %s',
  async (path) => {
    const { headers } = await sandbox.request('GET', path);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'self'");
  },
);
