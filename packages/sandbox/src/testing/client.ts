import { toHttpRequest } from '@scooter/core';
import type { EndpointKey, ErrorBody, RequestOf, ResponseOf } from '@scooter/core/api';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and a Buffer otherwise. */
  body: Body & Partial<ErrorBody>;
}

export type Parts<K extends EndpointKey> = RequestOf<K> & {
  headers?: Record<string, string>;
  idempotencyKey?: string;
};

/** Calls a server over HTTP as one rider, one member of staff, or nobody. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** The answer's body. Throws unless it is a success. */
  async call<K extends EndpointKey>(key: K, parts?: Parts<K>): Promise<ResponseOf<K>> {
    return successBody(key, await this.send(key, parts));
  }

  /** The whole answer, whatever its status. A Buffer, string or FormData body goes as it is. */
  send<K extends EndpointKey>(key: K, parts?: Parts<K>): Promise<Reply<ResponseOf<K>>> {
    const { method, url, params = {}, data } = toHttpRequest(key, parts);
    const given = Object.entries(params).filter(([, value]) => value !== undefined) as [
      string,
      string,
    ][];
    const query = given.length > 0 ? `?${new URLSearchParams(given).toString()}` : '';
    const headers = {
      ...parts?.headers,
      ...(parts?.idempotencyKey && { 'idempotency-key': parts.idempotencyKey }),
    };
    return this.request(method, url + query, data, headers);
  }

  /** A POST to `/sandbox/<path>`, or a GET when there is no body. Throws unless it is a success. */
  async sandbox<Body>(path: string, body?: object): Promise<Body> {
    return successBody(
      path,
      await this.request<Body>(body ? 'POST' : 'GET', `/sandbox/${path}`, body),
    );
  }

  async request<Body>(
    method: string,
    path: string,
    data?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply<Body>> {
    const isRaw =
      data === undefined ||
      typeof data === 'string' ||
      data instanceof Uint8Array ||
      data instanceof FormData;
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(!isRaw && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? (data as RequestInit['body']) : JSON.stringify(data),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
    const body = (isJson ? JSON.parse(bytes.toString()) : bytes) as Reply<Body>['body'];
    return { status: response.status, headers: response.headers, body };
  }
}

function successBody<Body>(what: string, { status, body }: Reply<Body>): Body {
  if (status >= 400) throw new Error(`${what} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
