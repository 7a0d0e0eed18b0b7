import { z } from 'zod';
import { boxProfile } from './fleet';

const MAX_COMMAND_LENGTH = 160;
const MAX_BOX_ID = 65_535;

const words = z
  .string()
  .trim()
  .min(1)
  .max(MAX_COMMAND_LENGTH)
  .regex(/^[ -~]*$/, 'Use only unaccented letters, digits, spaces and punctuation');
const boxId = z.int().min(1).max(MAX_BOX_ID);

/** How a Teltonika box commands and reads one kind of vehicle. Null is for what the vehicle lacks. */
export const boxProfileData = z.object({
  commands: z
    .object({ unlock: words, lock: words, open_top_case: words.nullable(), horn: words.nullable() })
    .refine(({ unlock, lock }) => unlock !== lock, {
      path: ['lock'],
      error: 'Lock and unlock need different words',
    }),
  /** Any value above 1 counts as 1. */
  lock: z.object({ id: boxId, lockedValue: z.literal([0, 1]) }),
  ids: z.object({
    batteryPct: boxId.nullable(),
    speedKmh: boxId.nullable(),
    odometerM: boxId.nullable(),
    topCaseOpen: boxId.nullable(),
    helmetPresent: boxId.nullable(),
  }),
});

export const boxProfileView = z.object({
  name: boxProfile,
  data: boxProfileData,
  /** As this release ships it. */
  defaults: boxProfileData,
  vehicleCount: z.int(),
});

export type BoxProfileData = z.output<typeof boxProfileData>;
export type BoxProfileView = z.input<typeof boxProfileView>;
