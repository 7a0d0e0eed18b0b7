import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import type { Clock } from '@scooter/server';
import Fastify, { type FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { StandIn } from '../stand-in';

const MAX_KEPT_PUSHES = 1000;
const MAX_KEPT_RECEIPTS = 100_000;
const NOT_REGISTERED = {
  status: 'error',
  message: 'Not a registered recipient',
  details: { error: 'DeviceNotRegistered' },
};

const message = z.object({
  to: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.looseObject({}).optional(),
});
const sendRequest = z.array(message).min(1).max(100);
const receiptsRequest = z.object({ ids: z.array(z.string()).max(1000) });

type Message = z.output<typeof message>;

/** Stands in for Expo's push service. */
export class ExpoPush {
  /** Newest first. */
  readonly delivered: (Message & { at: Date })[] = [];
  /** Tokens whose app is gone, by where Expo says so: at once in the ticket, or later in the receipt. */
  readonly deadTokens = new Map<string, 'ticket' | 'receipt'>();
  isDown = false;
  private readonly receipts = new LRUCache<string, object>({ max: MAX_KEPT_RECEIPTS });

  constructor(private readonly clock: Clock) {}

  async start(): Promise<StandIn> {
    const app = Fastify({ forceCloseConnections: true });
    // The SDK sends all but the smallest requests in gzip.
    await app.register(compress);
    app.post('/--/api/v2/push/send', ({ body }, reply) =>
      this.answer(
        reply,
        sendRequest.safeParse(body).data?.map((each) => this.accept(each)),
      ),
    );
    app.post('/--/api/v2/push/getReceipts', ({ body }, reply) => {
      const ids = receiptsRequest.safeParse(body).data?.ids;
      return this.answer(
        reply,
        ids && Object.fromEntries(ids.map((id) => [id, this.receipts.get(id)])),
      );
    });
    app.addHook('onRequest', async (_request, reply) =>
      this.isDown ? reply.status(503).send() : undefined,
    );
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return { settings: { EXPO_PUSH_URL: url }, close: () => app.close() };
  }

  private answer(reply: FastifyReply, data: object | undefined): FastifyReply {
    if (data) return reply.send({ data });
    return reply
      .status(400)
      .send({ errors: [{ code: 'VALIDATION_ERROR', message: 'The request is not valid' }] });
  }

  private accept(push: Message): object {
    const deadIn = this.deadTokens.get(push.to);
    if (deadIn === 'ticket') return NOT_REGISTERED;
    const id = randomUUID();
    this.receipts.set(id, deadIn ? NOT_REGISTERED : { status: 'ok' });
    if (!deadIn) this.delivered.unshift({ ...push, at: this.clock.now() });
    this.delivered.splice(MAX_KEPT_PUSHES);
    return { status: 'ok', id };
  }
}
