import { z } from 'zod';
import {
  id,
  latLng,
  latLngQuery,
  list,
  MAX_PAGE_SIZE,
  optionalText,
  text,
} from '../schemas/common';
import { crewVehicle } from '../schemas/crew';
import type { EndpointTable } from '../endpoint';

const step = (summary: string) => ({ access: 'crew', summary, response: crewVehicle }) as const;

export const crewEndpoints = {
  'GET /ops/crew/vehicles': {
    access: 'crew',
    summary: 'My jobs, then a city’s nearest vehicles that need work. A search finds any by plate',
    query: latLngQuery.extend({
      cityId: id,
      search: text(40).optional(),
      limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
    }),
    response: list(crewVehicle),
  },
  'GET /ops/crew/vehicles/:id': step('One vehicle, as the crew sees it'),
  'POST /ops/crew/vehicles/:id/horn': step('Sound the horn'),
  'POST /ops/crew/vehicles/:id/take': step('Take the job, as each of the steps below also does'),
  'POST /ops/crew/vehicles/:id/unlock': step('Unlock it. It locks again by itself'),
  'POST /ops/crew/vehicles/:id/lock': step('Lock it'),
  'POST /ops/crew/vehicles/:id/open': step('Open its top case'),
  'POST /ops/crew/vehicles/:id/pick-up': step('Start moving it'),
  'POST /ops/crew/vehicles/:id/drop-off': {
    ...step('Set it down'),
    body: z.object({ position: latLng.optional() }),
  },
  'POST /ops/crew/vehicles/:id/done': {
    ...step('Lock it and end the job'),
    body: z.object({
      note: optionalText(500),
      /** Damage reports to close. */
      repairedIds: z.array(id).max(1000).default([]),
      clearsAlarm: z.boolean().default(false),
      /** Releases or withdraws it. Left out, it stays as it is. */
      inService: z.boolean().optional(),
    }),
  },
  'POST /ops/crew/vehicles/:id/give-up': step('Leave the job to someone else'),
} as const satisfies EndpointTable;
