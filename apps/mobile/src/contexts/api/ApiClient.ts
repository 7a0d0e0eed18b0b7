import { SERVER_TIME_HEADER, toHttpRequest, type HttpRequest } from '@scooter/core';
import type { EndpointKey, ErrorBody, RequestOf, ResponseOf } from '@scooter/core/api';
import axios, { isCancel, type AxiosRequestConfig } from 'axios';
import type { ServerSettings } from '../../types/serverSettings';
import { i18n } from '../language/i18n';
import { ApiError, toApiError } from './ApiError';
import { Intent } from './intent';
import type { ServerClock } from './ServerClock';

const READ_TIMEOUT_MS = 8_000;
/** The server waits up to 20 s for a vehicle, and must be heard saying so. */
const WRITE_TIMEOUT_MS = 25_000;
const UPLOAD_TIMEOUT_MS = 90_000;

const UPLOADS: EndpointKey[] = ['POST /me/licence', 'PUT /trips/:id/photo'];

export interface CallOptions {
  intent?: Intent;
  signal?: AbortSignal;
  /** Sent in place of the rider's own token. */
  token?: string;
  contentType?: string;
}

interface Dependencies extends ServerSettings {
  token: string | null;
  clock: ServerClock;
  onReachability(isReachable: boolean): void;
  onTokenRefused(token: string): void;
}

export class ApiClient {
  constructor(private readonly dependencies: Dependencies) {}

  urlOf(path: string): string {
    return this.dependencies.apiUrl + path;
  }

  async call<Key extends EndpointKey>(
    key: Key,
    parts?: RequestOf<Key>,
    options: CallOptions = {},
  ): Promise<ResponseOf<Key>> {
    const { intent = new Intent(), signal, token = this.dependencies.token } = options;
    const request = toHttpRequest(key, parts);
    const isUpload = UPLOADS.includes(key);
    const headers = {
      Authorization: token ? `Bearer ${token}` : undefined,
      'Idempotency-Key':
        request.method === 'POST' ? intent.keyFor(JSON.stringify(request)) : undefined,
      ...contentTypeOf(request, options),
    };
    const timeout = isUpload ? UPLOAD_TIMEOUT_MS : timeoutOf(request);

    try {
      const answer = await this.send<ResponseOf<Key>>({ ...request, headers, signal, timeout });
      intent.settle();
      return answer;
    } catch (cause) {
      const error = toApiError(cause);
      // After a fault on the server the request may be half done, so its key is kept too.
      if (!error.isUnanswered && error.status < 500) intent.settle();
      // A photo can fail on a connection that is good enough for everything else.
      if (error.isUnanswered && !isUpload && !isCancel(cause))
        this.dependencies.onReachability(false);
      if (error.status === 401 && token) this.dependencies.onTokenRefused(token);
      throw error;
    }
  }

  /** Calls a route that only the sandbox has, such as its stand-in for the card sheet. */
  async sandbox<Answer>(method: 'GET' | 'POST', url: string, data?: object): Promise<Answer> {
    const headers = { 'X-Sandbox-Secret': this.dependencies.sandboxSecret };
    try {
      return await this.send<Answer>({ method, url, data, headers, timeout: WRITE_TIMEOUT_MS });
    } catch (cause) {
      throw toApiError(cause);
    }
  }

  private async send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
    const { status, headers, data } = await axios.request<unknown>({
      ...config,
      baseURL: this.dependencies.apiUrl,
      headers: { 'Accept-Language': i18n.language, ...config.headers },
      validateStatus: null,
    });

    const serverTime: unknown = headers[SERVER_TIME_HEADER];
    if (typeof serverTime === 'string') this.dependencies.clock.sync(serverTime);
    else if (!looksLikeOurs(status, data)) throw ApiError.unanswered();
    this.dependencies.onReachability(true);

    if (status >= 400) throw new ApiError(status, data as ErrorBody);
    return data as Answer;
  }
}

/** Tells an answer that lost its time stamp from the page of a proxy or a captive portal. */
function looksLikeOurs(status: number, data: unknown): boolean {
  if (typeof data !== 'object' || data === null) return status === 204;
  return status < 400 || 'code' in data;
}

function timeoutOf({ method }: HttpRequest): number {
  return method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

/** Left alone, axios labels a POST with no body as a form. */
function contentTypeOf({ data }: HttpRequest, { contentType }: CallOptions): object {
  if (data === undefined) return { 'Content-Type': false };
  return contentType ? { 'Content-Type': contentType } : {};
}
