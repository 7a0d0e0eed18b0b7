import { endpoints, type Access, type Endpoint, type EndpointKey } from '@scooter/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ChangeFeed } from '../change-feed';
import { commonRefusals } from '../common-refusals';
import { failureOutcome, JSON_TYPE } from './failures';
import { hasIdempotencyKey, requestKeyOf, type Replays } from './idempotency';
import { bearerToken, readInput, type Input } from './input';
import { languageOf } from './language';
import {
  RawJson,
  type Authenticator,
  type Call,
  type Handler,
  type Outcome,
  type Principal,
  type RouteOptions,
  type StaffAction,
} from './types';

declare module 'fastify' {
  interface FastifyRequest {
    principal: Principal | undefined;
  }
}

const ROLES_BY_ACCESS: Partial<Record<Access, Principal['role'][]>> = {
  rider: ['rider'],
  agent: ['agent', 'admin'],
  admin: ['admin'],
};
const JSON_LIMIT_BYTES = 64 * 1024;
// Terms in four languages are the largest JSON body.
const ADMIN_JSON_LIMIT_BYTES = 1024 * 1024;

/** Serves the contract's endpoints: access, input, replays and the answer's shape are all done here. */
export class Router {
  private authenticator: Authenticator = () => undefined;
  private staffActionListener?: (action: StaffAction) => Promise<void>;

  constructor(
    private readonly app: FastifyInstance,
    private readonly changes: ChangeFeed,
    private readonly replays: Replays,
  ) {
    app.decorateRequest('principal');
  }

  authenticateWith(authenticator: Authenticator): void {
    this.authenticator = authenticator;
  }

  /** The answer waits for the listener. */
  onStaffAction(listener: (action: StaffAction) => Promise<void>): void {
    this.staffActionListener = listener;
  }

  /** For `signed` endpoints that also take a sign-in token. */
  async principalOf(request: FastifyRequest): Promise<Principal | undefined> {
    const token = bearerToken(request);
    return token === undefined ? undefined : this.authenticator(token);
  }

  route<K extends EndpointKey>(
    key: K,
    handler: Handler<K>,
    { replay = true }: RouteOptions = {},
  ): void {
    const endpoint: Endpoint = endpoints[key];
    const [method, url] = key.split(' ') as [string, string];
    const roles = ROLES_BY_ACCESS[endpoint.access];
    this.app.route({
      method,
      url,
      bodyLimit:
        endpoint.upload?.maxBytes ??
        (endpoint.access === 'admin' ? ADMIN_JSON_LIMIT_BYTES : JSON_LIMIT_BYTES),
      // Before the body is read, so that a stranger cannot make the server hold an upload.
      onRequest: roles ? [(request) => this.admit(request, roles)] : [],
      handler: async (request, reply) => {
        const run = (): Promise<Outcome> => this.run(key, handler, request, reply);
        const { principal } = request;
        const { status, payload } = await (replay && principal && hasIdempotencyKey(request)
          ? this.replays.once(request, principal.id, run)
          : run());
        void reply.status(status);
        if (status !== 204)
          void reply.type(
            status < 400 && endpoint.download ? withCharset(endpoint.download) : JSON_TYPE,
          );
        return reply.send(payload);
      },
    });
  }

  private async admit(request: FastifyRequest, roles: Principal['role'][]): Promise<void> {
    request.principal = await this.principalOf(request);
    if (!request.principal) throw commonRefusals.not_signed_in();
    if (!roles.includes(request.principal.role)) throw commonRefusals.forbidden();
  }

  private async run<K extends EndpointKey>(
    key: K,
    handler: Handler<K>,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<Outcome> {
    const endpoint: Endpoint = endpoints[key];
    const writes = !key.startsWith('GET');
    try {
      const input = readInput(endpoint, request);
      const answer: unknown = await handler(
        new RouteCall(input, request, reply) as unknown as Call<K>,
      );
      if (request.principal && request.principal.role !== 'rider') {
        const body = endpoint.upload ? undefined : input.body;
        await this.staffActionListener?.({
          ...input,
          body,
          staffId: request.principal.id,
          action: key,
          answer,
        });
        // What staff change is in force on this process by the time they are told so.
        if (writes) await this.changes.catchUp();
      }
      return successOutcome(endpoint, answer, reply);
    } catch (error) {
      return failureOutcome(error, request);
    } finally {
      if (writes) this.changes.noteWrite();
    }
  }
}

/** Getters, so that a handler pays only for what it reads. */
class RouteCall {
  readonly params;
  readonly query;
  readonly body;

  constructor(
    input: Input,
    readonly request: FastifyRequest,
    readonly reply: FastifyReply,
  ) {
    ({ params: this.params, query: this.query, body: this.body } = input);
  }

  get userId(): string | undefined {
    return this.request.principal?.id;
  }
  get staffId(): string | undefined {
    return this.userId;
  }
  get sessionId(): string | undefined {
    return this.request.principal?.sessionId;
  }
  get language(): string {
    return languageOf(this.request);
  }
  get requestKey(): string {
    return requestKeyOf(this.request, this.userId ?? '');
  }
}

/** A handler may set another status on the reply, such as 304. */
function successOutcome(endpoint: Endpoint, answer: unknown, reply: FastifyReply): Outcome {
  const status = endpoint.status ?? reply.statusCode;
  if (answer instanceof RawJson) return { status, payload: answer.json };
  if (endpoint.response)
    return { status, payload: JSON.stringify(endpoint.response.encode(answer)) };
  if (endpoint.download) return { status, payload: answer as Outcome['payload'] };
  return { status: 204, payload: undefined };
}

const withCharset = (type: string): string =>
  type.startsWith('image/') ? type : `${type}; charset=utf-8`;
