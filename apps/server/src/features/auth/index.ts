import { MINUTE_MS, type Platform } from '../../platform';
import type { Messenger } from '../messenger';
import type { Staff } from '../staff';
import { OneTimeCodes } from './one-time-codes';
import { addAuthRoutes } from './routes';
import { SignIns } from './sign-ins';
import { TokenCache } from './token-cache';

export type { OneTimeCodes, SignIns };

export interface Auth {
  codes: OneTimeCodes;
  signIns: SignIns;
}

export function startAuth(
  platform: Platform,
  { messenger, staff }: { messenger: Messenger; staff: Staff },
): Auth {
  const tokens = new TokenCache(platform);
  const codes = new OneTimeCodes(platform, messenger);
  const signIns = new SignIns(platform, tokens);
  platform.http.authenticateWith((token) => tokens.principalOf(token));
  platform.jobs.chore('prune one-time codes', MINUTE_MS, () => codes.prune());
  platform.riderData.add(signIns.riderData);
  staff.onAccessChanged((tx, member) => signIns.followAccess(tx, member));
  addAuthRoutes(platform, { codes, signIns, staff });
  return { codes, signIns };
}
