import { useSandbox } from '@scooter/sandbox/testing';
import { expect, it } from 'vitest';
import { inEveryLanguage } from '../../platform';

const sandbox = await useSandbox({ demo: false });
const admin = await sandbox.admin();

const publish = (text: string) =>
  admin.call('POST /ops/terms', { body: { texts: inEveryLanguage(() => text) } });

it('serves the default terms to anyone, in the language asked for', async () => {
  const headers = { 'accept-language': 'fr' };

  expect(String(await sandbox.call('GET /terms', { headers }))).toContain('<h2>Stationnement</h2>');
  expect(
    String(await sandbox.call('GET /terms', { headers, query: { language: 'es' } })),
  ).toContain('<h2>Aparcamiento</h2>');
});

it('shows published text as text', async () => {
  await publish('# <i>Heading</i>\n<script>alert(1)</script>');
  const page = String(await sandbox.call('GET /terms'));

  expect(page).toContain('<h2>&lt;i&gt;Heading&lt;/i&gt;</h2>');
  expect(page).not.toContain('<script>');
});

it('numbers terms that are published at once, and keeps every version', async () => {
  const { items: before } = await admin.call('GET /ops/terms');
  await Promise.all([publish('One'), publish('Two')]);
  const { items } = await admin.call('GET /ops/terms');

  expect(items.map(({ version }) => version).slice(0, 2)).toEqual([
    before.length + 2,
    before.length + 1,
  ]);
  expect(items.slice(2)).toEqual(before);
});
