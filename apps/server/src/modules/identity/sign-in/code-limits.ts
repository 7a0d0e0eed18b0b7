import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  networkOf,
  Refusal,
  refuse,
  type Platform,
} from '../../../platform';
import type { Contact } from '../riders/contact';

const BURST_PER_CONTACT = { max: 5, windowMs: 10 * MINUTE_MS };
// With five tries a code, this leaves a guesser one chance in 10,000 a day.
const DAILY_PER_CONTACT = { max: 20, windowMs: DAY_MS };

/** Narrowest first, so that a caller who is already refused uses up nobody else's allowance. */
export async function spendCodeRequest(
  { config, limits }: Platform,
  contactKey: string,
  ip: string,
): Promise<void> {
  await limits.spend(`codes from ${networkOf(ip)}`, {
    max: config.codesPerAddressPerHour,
    windowMs: HOUR_MS,
  });
  await limits.spend(`code burst to ${contactKey}`, BURST_PER_CONTACT);
  await limits.spend(`codes to ${contactKey}`, DAILY_PER_CONTACT);
}

/** Caps the bill however many addresses and numbers the requests come from. */
export async function spendSmsBudget(
  { config, limits, log }: Platform,
  { address }: Contact,
): Promise<void> {
  const { callingCodes, codesPerHour } = config.sms;
  if (!callingCodes.some((code) => address.startsWith(`+${code}`)))
    throw refuse.phone_unreachable();
  await limits
    .spend('codes by SMS', { max: codesPerHour, windowMs: HOUR_MS })
    .catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      log.warn('the hourly budget for SMS codes is spent');
      throw refuse.sms_paused();
    });
}
