import { useSandbox } from '@scooter/sandbox/testing';
import { signIn } from '@scooter/sandbox/testing/accounts';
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

it('records only the version that was shown, which stays readable', async () => {
  const rider = await signIn(sandbox);
  const accept = (termsVersion?: number) =>
    rider.send('PATCH /me', { body: { name: 'Ana', acceptTerms: true, termsVersion } });
  const shown = await publish('No wheelies');
  const unseen = await publish('No passengers');

  expect(String(await sandbox.call('GET /terms', { query: { version: shown.version } }))).toContain(
    'No wheelies',
  );
  expect(await accept(shown.version)).toMatchObject({
    status: 409,
    body: { code: 'terms_changed' },
  });
  expect((await accept(unseen.version + 1)).status).toBe(409);
  expect(await rider.call('GET /me')).toMatchObject({ name: null, acceptedTermsVersion: null });
  expect((await accept(unseen.version)).body.acceptedTermsVersion).toBe(unseen.version);
});

it('has no page for a version that was never published', async () => {
  expect((await sandbox.send('GET /terms', { query: { version: 999 } })).status).toBe(404);
});
