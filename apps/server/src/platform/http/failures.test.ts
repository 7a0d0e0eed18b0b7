import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { sendFailure } from './failures';

const app = Fastify().setErrorHandler(sendFailure);
await app.register(fastifyStatic, { root: fileURLToPath(new URL('.', import.meta.url)) });
app.get('/outside', () => {
  throw Object.assign(new Error('No such customer: cus_1'), { statusCode: 404 });
});

it.each([{ range: 'bytes=99999999-' }, { 'if-match': '"other"' }])(
  'blames the caller for asking for a file with %o',
  async (headers) => {
    const reply = await app.inject({ url: '/failures.ts', headers });
    expect([reply.statusCode, reply.json().code]).toEqual([400, 'bad_request']);
  },
);

it('passes on neither the status nor the words of an outside service’s error', async () => {
  const reply = await app.inject('/outside');
  expect([reply.statusCode, reply.json().code]).toEqual([500, 'internal_error']);
  expect(reply.body).not.toContain('cus_1');
});
