import { waitUntil } from '@scooter/sandbox/services';
import { licenceForm } from '@scooter/sandbox/testing/accounts';
import { Client } from '@scooter/sandbox/testing/client';
import type { Person, RiderName } from '../fixture';
import type { Installation } from '../installations';

export type Caller = Client & { person: Person };

export async function signInStaff(installation: Installation, email: string): Promise<Caller> {
  const client = await signIn(installation, '/ops/auth', email);
  const { id } = await client.call('GET /ops/me');
  return Object.assign(client, { person: { id, email, token: client.token ?? '' } });
}

/** Goes as far as a licence that awaits review. */
export async function signUp(
  installation: Installation,
  name: RiderName,
): Promise<Caller & { licenceId: string }> {
  const email = `${name.toLowerCase()}@example.com`;
  const client = await signIn(installation, '/auth', email);
  const body = { name: `Zoë ${name}`, birthDate: '1990-01-01', acceptTerms: true };
  const { id } = await client.call('PATCH /me', { body });
  const licence = await client.call('POST /me/licence', { body: await licenceForm() });
  const person = { id, email, token: client.token ?? '' };
  return Object.assign(client, { person, licenceId: licence.id });
}

async function signIn(
  { url, messages }: Installation,
  door: '/auth' | '/ops/auth',
  email: string,
): Promise<Client> {
  const visitor = new Client(url);
  await visitor.call(`POST ${door}/otp`, { body: { email } });
  await waitUntil('the code has come', () => messages.inbox.read(email).code !== null);
  const code = messages.inbox.read(email).code ?? '';
  const { token } = await visitor.call(`POST ${door}/verify`, { body: { email, code } });
  return new Client(url, token);
}
