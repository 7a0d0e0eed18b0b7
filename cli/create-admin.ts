import { createServer, loadConfig } from '@scooter/server';

export async function createAdmin(email: string, name: string): Promise<void> {
  const server = await createServer(loadConfig(process.env));
  await server.accounts.staff.createAdministrator(email, name).finally(server.close);
  console.log(`${email} can now sign in at ${server.platform.config.publicUrl}/office/`);
}
