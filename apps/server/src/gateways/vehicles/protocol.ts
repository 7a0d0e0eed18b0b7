import { lat, lng, type LatLng } from '@scooter/core/api';
import { z } from 'zod';

export const MAX_MESSAGE_BYTES = 1024;
export const MAX_ANSWER_LENGTH = 200;
export const MAX_SPEED_KMH = 300;

const TOPIC_ROOT = 'vehicles/';

export const reportTopic = (vehicleId: string): string => `${TOPIC_ROOT}${vehicleId}/report`;
export const commandTopic = (vehicleId: string): string => `${TOPIC_ROOT}${vehicleId}/command`;
export const ALL_REPORTS = reportTopic('+');
export const ALL_COMMANDS = commandTopic('+');

export const vehicleIdOf = (topic: string): string =>
  topic.slice(TOPIC_ROOT.length, topic.lastIndexOf('/'));

const action = z.enum(['unlock', 'lock', 'horn', 'open_top_case']);
const commandId = z.string().min(1).max(64);

export const commandMessage = z.object({ id: commandId, action, expiresAt: z.int() });

/** The signals that mean trouble. */
export const ALARMS = ['towing', 'crash', 'unplugged'] as const;
export const SIGNALS = [...ALARMS, 'topCaseOpen', 'helmetPresent'] as const;

/** Each is absent where the vehicle does not say. */
const signals = z
  .object({
    towing: z.boolean(),
    crash: z.boolean(),
    unplugged: z.boolean(),
    topCaseOpen: z.boolean(),
    helmetPresent: z.boolean(),
  })
  .partial();

/** What became of a command, where no report carries that. Without a result, the wait goes on. */
export const answerMessage = z.object({
  id: commandId,
  action,
  result: z.enum(['done', 'moving', 'unsupported']).optional(),
  /** The vehicle's own response, which proves nothing. */
  words: z.string().max(MAX_ANSWER_LENGTH).optional(),
});

export const reportMessage = z.compile(
  z.object({
    sentAt: z.int(),
    /** Any number that differs from one power-on to the next. */
    boot: z.int(),
    /** Counts up within a boot. */
    seq: z.int().min(0),
    /** Absent, null or 0,0 when the receiver has no fix. */
    lat: lat.nullish(),
    lng: lng.nullish(),
    /** The receiver's own estimate of its error. */
    accuracyM: z.number().min(0).optional(),
    odometerM: z.number().min(0).optional(),
    batteryPct: z.number().min(0).max(100),
    locked: z.boolean(),
    speedKmh: z.number().min(0).max(MAX_SPEED_KMH),
    signals: signals.optional(),
    ack: z.object({ id: commandId, action, result: z.enum(['done', 'moving']) }).optional(),
  }),
);

export type Action = z.infer<typeof action>;
export type CommandMessage = z.infer<typeof commandMessage>;
export type ReportMessage = z.infer<typeof reportMessage>;
export type Signals = z.infer<typeof signals>;
export type Answer = z.infer<typeof answerMessage>;

/** Whether the action leaves a vehicle locked. Null if it does not touch the lock. */
export const lockStateAfter = (action: Action): boolean | null =>
  action === 'lock' || action === 'unlock' ? action === 'lock' : null;

export const fixOf = ({ lat, lng }: ReportMessage): LatLng | null =>
  lat == null || lng == null ? null : { lat, lng };

/** The message that a payload holds, or null if it holds anything else. */
export function decode<Message>(schema: z.ZodType<Message>, payload: Buffer): Message | null {
  if (payload.length > MAX_MESSAGE_BYTES) return null;
  try {
    return schema.parse(JSON.parse(payload.toString()));
  } catch {
    return null;
  }
}
