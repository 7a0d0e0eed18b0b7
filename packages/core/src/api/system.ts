import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const appConfig = z.object({
  stripePublishableKey: z.string(),
  mapStyleUrl: z.string().nullable(),
  supportUrl: z.string(),
  /** True where vehicles and payments are stand-ins, so that the apps offer test cards. */
  simulated: z.boolean(),
});
export type AppConfig = z.input<typeof appConfig>;

export const systemEndpoints = {
  'GET /health': {
    access: 'public',
    summary: 'Answers 200 once everything is ready',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /openapi.json': { access: 'public', summary: 'This document', download: 'application/json' },
  'GET /app-config': {
    access: 'public',
    summary: 'Public settings for the apps',
    response: appConfig,
  },
} as const satisfies EndpointTable;
