import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { cityEndpoints } from './cities';
import type { PathParamName } from './endpoint';
import { fleetEndpoints } from './fleet';
import { moneyEndpoints } from './money';
import { rentalEndpoints } from './rentals';
import { rideEndpoints } from './rides';
import { staffEndpoints } from './staff';
import { systemEndpoints } from './system';

export * from './accounts';
export * from './cities';
export * from './common';
export * from './endpoint';
export * from './fleet';
export * from './money';
export * from './rentals';
export * from './rides';
export * from './staff';
export * from './system';

/** The whole API. The server's routes, the OpenAPI document and both apps' types come from it. */
export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...cityEndpoints,
  ...fleetEndpoints,
  ...rideEndpoints,
  ...moneyEndpoints,
  ...rentalEndpoints,
  ...staffEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;

type Part<Name extends string, Value> = object extends Value
  ? { [N in Name]?: Value }
  : { [N in Name]: Value };

/** What a client passes to call an endpoint. */
export type RequestOf<K extends EndpointKey> = Part<'params', Record<PathParamName<K>, string>> &
  (Endpoints[K] extends { query: infer Query } ? Part<'query', z.input<Query>> : unknown) &
  (Endpoints[K] extends { body: infer Body } ? Part<'body', z.input<Body>> : unknown) &
  (Endpoints[K] extends { upload: object } ? { body: unknown } : unknown);

/** What a client gets back, with instants as text. */
export type ResponseOf<K extends EndpointKey> = Endpoints[K] extends { response: infer Response }
  ? z.input<Response>
  : unknown;
