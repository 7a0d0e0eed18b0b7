import { Intent, type ApiClient } from '@scooter/core/client';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApiClient } from './createApiClient';
import { ServerClock } from './ServerClock';

type Answer = (response: ServerResponse) => void;

const ours =
  (status: number, body: object, serverTime = new Date()): Answer =>
  (response) =>
    response
      .writeHead(status, { 'x-server-time': serverTime.toISOString() })
      .end(JSON.stringify(body));
const cut: Answer = (response) => response.destroy();
const proxyPage =
  (status: number): Answer =>
  (response) =>
    response.writeHead(status).end('<h1>Not our server</h1>');

let answers: Answer[];
let requests: IncomingMessage[];
const server = createServer((request, response) => {
  requests.push(request);
  answers.shift()!(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());

function clientAnswered(...script: Answer[]) {
  answers = script;
  requests = [];
  const parts = { clock: new ServerClock(), onReachability: jest.fn(), onTokenRefused: jest.fn() };
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { api: createApiClient({ ...parts, apiUrl, token: 'mine' }), ...parts };
}

const keysSent = () => requests.map(({ headers }) => headers['idempotency-key']);
const buyPack = (api: ApiClient, intent: Intent, id = 'small') =>
  api.call('POST /packs/:id/purchase', { params: { id } }, { intent }).catch(() => undefined);

it('repeats an idempotency key until the server has given its verdict', async () => {
  const { api } = clientAnswered(
    cut,
    ours(500, { code: 'internal_error', message: 'Oops' }),
    ours(200, {}),
    ours(200, {}),
  );
  const intent = new Intent();
  for (let tries = 0; tries < 4; tries += 1) await buyPack(api, intent);

  const [first, ...later] = keysSent();
  expect(later.map((key) => key === first)).toEqual([true, true, false]);
});

it('takes a new key after a refusal, and for another request', async () => {
  const { api } = clientAnswered(ours(409, { code: 'card_declined', message: 'No' }), cut, cut);
  const intent = new Intent();
  await buyPack(api, intent);
  await buyPack(api, intent);
  await buyPack(api, intent, 'large');
  expect(new Set(keysSent()).size).toBe(3);
});

it('passes on a refusal as it is, and stays online', async () => {
  const refusal = { code: 'vehicle_no_response', message: 'No answer from the vehicle' };
  const { api, onReachability } = clientAnswered(ours(504, refusal));
  await expect(api.call('POST /trips/:id/start', { params: { id: 'a' } })).rejects.toMatchObject({
    status: 504,
    ...refusal,
  });
  expect(onReachability.mock.calls).toEqual([[true]]);
  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer mine',
    'accept-language': 'en',
  });
  expect(requests[0].headers['content-type']).toBeUndefined();
});

it.each([200, 401, 502])(
  'takes a %i from a captive portal or a proxy for no answer at all',
  async (status) => {
    const { api, onReachability, onTokenRefused } = clientAnswered(proxyPage(status));
    await expect(api.call('GET /me')).rejects.toMatchObject({ isUnanswered: true });
    expect(onReachability.mock.calls).toEqual([[false]]);
    expect(onTokenRefused).not.toHaveBeenCalled();
  },
);

it('does not give up the connection over a failed photo upload', async () => {
  const { api, onReachability } = clientAnswered(cut);
  const upload = api.call('PUT /trips/:id/photo', { params: { id: 'a' }, body: 'jpeg' });
  await expect(upload).rejects.toMatchObject({ isUnanswered: true });
  expect(onReachability).not.toHaveBeenCalled();
});

it('names the token that a 401 refused', async () => {
  const { api, onTokenRefused } = clientAnswered(
    ours(401, { code: 'unauthorised', message: 'Sign in' }),
  );
  await expect(api.call('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(onTokenRefused).toHaveBeenCalledWith('mine');
});

it('keeps the server’s time when the phone’s clock is wrong, also after a restart', async () => {
  const { api, clock } = clientAnswered(ours(200, {}, new Date('2040-06-01T12:00:00Z')));
  await api.call('GET /health');
  const restarted = new ServerClock();
  await restarted.restore();

  expect(new Date(clock.now()).toISOString()).toMatch(/^2040-06-01T12/);
  expect(new Date(restarted.now()).toISOString()).toMatch(/^2040-06-01T12/);
});
