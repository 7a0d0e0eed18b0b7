import { z } from 'zod';
import { appConfig } from '../schemas/system';
import type { EndpointTable } from '../endpoint';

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
