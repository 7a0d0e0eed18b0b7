import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { StaffRole } from '@scooter/core';
import { licencePicture } from '../people/licence-picture';
import { Client } from './client';
import { Rider, type Driver } from './driver';
import type { TestSandbox } from './test-sandbox';

type Contact = { email: string } | { phone: string };
type FormParts = Partial<
  Record<'front' | 'back' | 'number' | 'expiry' | 'categories', string | Buffer | null>
>;

const uniqueTag = (): string => randomBytes(6).toString('hex');

export const newEmail = (): string => `${uniqueTag()}@example.com`;

/** Asks for a code and reads it from the inbox. */
export async function requestCode(sandbox: Driver, contact: Contact): Promise<string> {
  await sandbox.call('POST /auth/otp', { body: contact });
  return sandbox.codeSentTo('email' in contact ? contact.email : contact.phone);
}

/** Signs in as a person would. A new rider has no profile, licence or card. */
export async function signIn(
  sandbox: Driver,
  contact: Contact = { email: newEmail() },
): Promise<Rider> {
  const code = await requestCode(sandbox, contact);
  const { token } = await sandbox.call('POST /auth/verify', { body: { ...contact, code } });
  return new Rider(sandbox.url, token, (await new Client(sandbox.url, token).call('GET /me')).id);
}

/** Adds a member of staff, who then signs in by code. */
export async function hire(
  sandbox: Driver,
  role: StaffRole,
): Promise<{ id: string; email: string; client: Client }> {
  const admin = await sandbox.admin();
  const { id, email } = await admin.call('POST /ops/staff', {
    body: { email: newEmail(), name: 'Pat Desk', role },
  });
  await sandbox.call('POST /ops/auth/otp', { body: { email } });
  const { token } = await sandbox.call('POST /ops/auth/verify', {
    body: { email, code: await sandbox.codeSentTo(email) },
  });
  return { id, email, client: new Client(sandbox.url, token) };
}

/** A valid licence upload, but for `parts`. Null leaves a part out. */
export async function licenceForm(parts: FormParts = {}): Promise<FormData> {
  const picture = await licencePicture();
  const valid = {
    front: picture,
    back: picture,
    number: uniqueTag(),
    expiry: '2040-01-01',
    categories: 'AM,B',
  };
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...valid, ...parts })) {
    if (value !== null)
      form.append(name, typeof value === 'string' ? value : new Blob([new Uint8Array(value)]));
  }
  return form;
}

/** Sends a licence and has staff approve it. */
export async function showLicence(sandbox: Driver, rider: Rider, parts?: FormParts): Promise<void> {
  const { id } = await rider.call('POST /me/licence', { body: await licenceForm(parts) });
  await (await sandbox.admin()).call('POST /ops/licences/:id/approve', { params: { id } });
}

/** The titles of the emails or texts to an address, newest first. */
export function titlesSentTo({ standIns }: TestSandbox, address: string): string[] {
  return standIns.messages.inbox.read(address).messages.map(({ title }) => title);
}

/** The paths of all the photos that the server holds. */
export async function storedFiles(sandbox: TestSandbox): Promise<string[]> {
  const folder = join(sandbox.dataDir, 'photos');
  return (await readdir(folder)).map((name) => join(folder, name)).sort();
}
