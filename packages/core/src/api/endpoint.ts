import type { z } from 'zod';

/**
 * Who may call an endpoint. An administrator may do all that an agent may, and an agent all that
 * the crew may. A `signed` endpoint checks a proof of its own, such as a webhook signature or a
 * trip's upload token.
 */
export type Access = 'public' | 'rider' | 'crew' | 'agent' | 'admin' | 'signed';

export interface Endpoint {
  access: Access;
  summary: string;
  /** Without this, each path parameter is an id. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** For a body that is not JSON: `bytes` is the file itself, whatever its content type. */
  upload?: { as: 'bytes' | 'multipart'; maxBytes: number };
  status?: 201;
  /** An endpoint with neither `response` nor `download` answers 204. */
  response?: z.ZodType;
  /** The content type of an answer that is not JSON. */
  download?: string;
}

export type EndpointTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  Endpoint
>;

export type PathParamName<Key> = Key extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathParamName<Tail>
    : Rest
  : never;
