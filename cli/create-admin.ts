import { isEmail } from '@scooter/core';
import { text } from '@scooter/core/api';
import { createServer, loadConfig } from '@scooter/server';

export async function createAdmin(email: string, typedName: string): Promise<void> {
  if (!isEmail(email))
    throw new Error(`"${email}" is not an email address. Give the email first, then the name.`);
  const { data: name } = text(100).safeParse(typedName);
  if (!name) throw new Error('Give a name of 1 to 100 characters.');

  const config = loadConfig({ ...process.env, LOG_LEVEL: 'error' });
  const server = await createServer(config);
  const admin = await server.identity.staff.createAdministrator(email, name).finally(server.close);
  console.log(`${admin.name} is an administrator.`);
  console.log(`Sign in at ${config.publicUrl}/office/ as ${admin.email}.`);
}
