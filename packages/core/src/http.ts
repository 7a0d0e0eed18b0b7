import type { EndpointKey, RequestOf } from './api';

/** Every answer carries the server's time, so that timers ignore the phone's clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface HttpRequest {
  method: string;
  url: string;
  params?: object;
  data?: unknown;
}

/** Turns an endpoint's key and typed parts into the fields that axios takes. */
export function toHttpRequest<K extends EndpointKey>(key: K, request?: RequestOf<K>): HttpRequest {
  const [method, path] = key.split(' ') as [string, string];
  const parts = (request ?? {}) as {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
  };
  const url = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(parts.params?.[name] ?? ''),
  );
  return { method, url, params: parts.query, data: parts.body };
}
