import { checkBooks, loadConfig, openPlatform, systemClock } from '@scooter/server';

export async function runAudit(): Promise<void> {
  const config = loadConfig({ ...process.env, LOG_LEVEL: 'error' });
  const { platform, close } = await openPlatform(config, systemClock);
  const problems = await checkBooks(platform).finally(close);
  console.log(problems.join('\n') || 'The ledger balances, and agrees with Stripe.');
  if (problems.length > 0) process.exitCode = 1;
}
