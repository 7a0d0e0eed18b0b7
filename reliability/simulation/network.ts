import type { EndpointKey } from '@scooter/core/api';
import pLimit from 'p-limit';
import type { Dice } from '../shared/dice';
import type { Network } from '../shared/phone';
import type { Tally } from '../shared/tally';
import { LeanClient } from './lean-client';

/** More would only queue inside the server, and make sound vehicles seem late. */
const REQUESTS_AT_ONCE = 48;
const USUAL_FAULT_RATE = 0.02;
/** These are rare, and a repeat that acts twice costs money. */
const PAYING_FAULT_RATE = 0.25;
const PAYING = /purchase|passes|long-rentals|redeem|debt|refund/;

const faultRateOf = (key: EndpointKey): number =>
  PAYING.test(key) ? PAYING_FAULT_RATE : USUAL_FAULT_RATE;

/** Gives each phone a network that loses some replies, and delivers some requests twice at once. */
export function unreliableNetworks(url: string, tally: Tally): (dice: Dice) => Network {
  const limit = pLimit(REQUESTS_AT_ONCE);
  return (dice) => (token, key, parts) =>
    limit(async () => {
      const isDoubled = dice.chance(faultRateOf(key));
      const isLost = dice.chance(faultRateOf(key));
      const client = new LeanClient(url, token);
      const [first, copy = first] = await Promise.all([
        client.send(key, parts),
        isDoubled ? client.send(key, parts) : undefined,
      ]);
      tally.add('requests', isDoubled ? 2 : 1);
      if (isDoubled) tally.add('fault: request sent twice');
      const serverError = [first, copy].find(({ status }) => status === 500);
      if (serverError) return serverError;
      if (!isLost) return first.status <= copy.status ? first : copy;
      tally.add('fault: reply lost');
      return null;
    });
}
