import { SERVER_TIME_HEADER, toHttpRequest } from '@scooter/core';
import type { EndpointKey, ErrorBody, RequestOf, ResponseOf } from '@scooter/core/api';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';

/** Longer than the server waits for a vehicle, and enough to upload the largest import. */
const TIMEOUT_MS = 120_000;
const UNREACHABLE = 'The server did not answer. Check your connection, then try again.';

export class ApiError extends Error {
  readonly status: number | undefined;
  readonly fields: Record<string, string>;

  constructor(status: number | undefined, body?: Partial<ErrorBody>) {
    super(body?.message ?? UNREACHABLE);
    this.status = status;
    this.fields = body?.fields ?? {};
  }
}

/** True when the server said no. After any other failure the request may have taken effect. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}

interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export interface ApiClient {
  call<K extends EndpointKey>(
    key: K,
    request?: RequestOf<K>,
    options?: CallOptions,
  ): Promise<ResponseOf<K>>;
  download<K extends EndpointKey>(key: K, request: RequestOf<K>): Promise<Blob>;
  /** The server's time, which a desk's clock may not match. */
  now(): Date;
}

async function toApiError({ response }: AxiosError<ErrorBody | Blob>): Promise<ApiError> {
  const data = response?.data;
  if (!(data instanceof Blob)) return new ApiError(response?.status, data);
  const body = data.type.includes('json')
    ? (JSON.parse(await data.text()) as ErrorBody)
    : undefined;
  return new ApiError(response?.status, body);
}

export function createApiClient(token: string | null, onExpired: () => void): ApiClient {
  const http = axios.create({
    timeout: TIMEOUT_MS,
    headers: { 'Accept-Language': 'en', Authorization: token && `Bearer ${token}` },
  });
  let clockOffsetMs = 0;

  async function send<Data>(config: AxiosRequestConfig): Promise<Data> {
    try {
      const response = await http.request<Data>(config);
      const serverTimeMs = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
      if (!Number.isNaN(serverTimeMs)) clockOffsetMs = serverTimeMs - Date.now();
      return response.data;
    } catch (error) {
      if (!axios.isAxiosError<ErrorBody | Blob>(error)) throw error;
      if (token && error.status === 401) onExpired();
      throw await toApiError(error);
    }
  }

  return {
    call: (key, request, { signal, idempotencyKey } = {}) =>
      send({
        ...toHttpRequest(key, request),
        signal,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    download: (key, request) => send({ ...toHttpRequest(key, request), responseType: 'blob' }),
    now: () => new Date(Date.now() + clockOffsetMs),
  };
}
