import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';

export interface PushSettings {
  apiUrl: string;
  accessToken?: string;
}

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  /** What the app is handed when the rider taps. */
  data: Record<string, string>;
}

export interface PushOutcome {
  token: string;
  /** Set when Expo took the message. It says later whether Apple or Google did. */
  receiptId?: string;
  isTokenDead: boolean;
}

export interface Push {
  /** Sends at most `MAX_PUSHES_PER_SEND` messages, as one request. */
  send(messages: PushMessage[]): Promise<PushOutcome[]>;
  /** Those of at most `MAX_RECEIPTS_PER_CHECK` receipts that say their token is dead. */
  findDeadReceipts(receiptIds: string[]): Promise<string[]>;
  close(): Promise<void>;
}

export const MAX_PUSHES_PER_SEND = Expo.pushNotificationChunkSizeLimit;
export const MAX_RECEIPTS_PER_CHECK = Expo.pushNotificationReceiptChunkSizeLimit;
const TIMEOUT_MS = 15_000;

export function isPushToken(token: string): boolean {
  return Expo.isExpoPushToken(token);
}

export function createPush({ apiUrl, accessToken }: PushSettings): Push {
  const agent = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  // The SDK fixes its address once for the whole process. Setting it on each request instead
  // lets the address be an ordinary setting.
  const { origin } = new URL(apiUrl);
  const httpAgent = agent.compose(
    (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
  );
  const expo = new Expo({ accessToken, httpAgent });

  return {
    async send(messages) {
      const tickets = await expo.sendPushNotificationsAsync(messages).catch(hideTokens);
      return messages.map(({ to }, index) => toOutcome(to, tickets[index]));
    },
    async findDeadReceipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds).catch(hideTokens);
      return receiptIds.filter((id) => saysTokenIsDead(receipts[id]));
    },
    close: () => agent.destroy(),
  };
}

function toOutcome(token: string, ticket: ExpoPushTicket | undefined): PushOutcome {
  const receiptId = ticket?.status === 'ok' ? ticket.id : undefined;
  return { token, receiptId, isTokenDead: saysTokenIsDead(ticket) };
}

function saysTokenIsDead(result: ExpoPushTicket | ExpoPushReceipt | undefined): boolean {
  return result?.status === 'error' && result.details?.error === 'DeviceNotRegistered';
}

/** Expo's errors list the tokens that were sent, which must stay out of the logs. */
function hideTokens({ statusCode, code }: { statusCode?: number; code?: string }): never {
  throw new Error(`Expo's push service failed: ${code ?? statusCode ?? 'no answer'}`);
}
