import type { AlarmKind, VehicleState } from '@scooter/core';
import type { VehicleEvent } from '../../types/fleet';
import { sentence } from '../format/labels';
import { ALERT_KINDS } from '../queue/alertKinds';
import { TRIP_STEP_LABELS } from '../trips/TripTimeline';

type Names = Record<string, string | undefined>;
type Change = { from: string | null; to: string | null };

const STATES: Record<VehicleState, string> = {
  available: 'Became available',
  reserved: 'Reserved',
  in_trip: 'A trip began',
  maintenance: 'Went into maintenance',
  offline: 'Held back until it locks',
};

const ACTIONS: Names = {
  unlock: 'unlock',
  lock: 'lock',
  horn: 'sound the horn',
  open_top_case: 'open the top case',
};

const FAILURES: Names = {
  moving: 'it was moving',
  no_answer: 'it did not answer',
  unsupported: 'its profile has no such command',
  broker_down: 'our connection was down',
};

const FIELDS: Names = { vin: 'VIN', imei: 'IMEI' };

/** A key that has no words here yet is still readable. */
const wordsFor = (names: Names, key: unknown): string =>
  names[String(key)] ?? sentence(String(key).replace(/^\w+\./, ''));

function describeChange(field: string, { from, to }: Change, cities: Names): string {
  if (field === 'cityId') return `Moved from ${wordsFor(cities, from)} to ${wordsFor(cities, to)}`;
  const name = wordsFor(FIELDS, field);
  if (from === null) return `${name} set to ${to}`;
  return to === null ? `${name} ${from} removed` : `${name} changed from ${from} to ${to}`;
}

type Wording = string | ((data: VehicleEvent['data'], cities: Names) => string);

const EVENTS: Record<string, Wording | undefined> = {
  'trip.step': ({ step }) => `Trip: ${wordsFor(TRIP_STEP_LABELS, step).toLowerCase()}`,
  'vehicle.state': ({ to }) => wordsFor(STATES, to),
  'vehicle.command': ({ action }) => `Told to ${wordsFor(ACTIONS, action)}`,
  'vehicle.command_failed': ({ action, outcome }) =>
    `Did not ${wordsFor(ACTIONS, action)}: ${wordsFor(FAILURES, outcome)}`,
  'vehicle.reported_late': ({ locked, speedKmh, alarms }) =>
    [
      `Stored record: ${locked ? 'locked' : 'unlocked'}`,
      `${Number(speedKmh)} km/h`,
      ...(alarms as string[]),
    ].join(', '),
  'vehicle.withdrawn': 'Withdrawn from service',
  'vehicle.released': 'Released for service',
  'vehicle.taken_in_hand': 'Taken in hand for work',
  'vehicle.handed_back': 'Handed back after work',
  'vehicle.picked_up': 'Picked up',
  'vehicle.dropped_off': 'Dropped off',
  'vehicle.job_done': ({ repaired, note }) =>
    ['Job done', ...(repaired as string[]).map((part) => `${sentence(part)} repaired`), note]
      .filter((words) => typeof words === 'string')
      .join('. '),
  'vehicle.alarm': ({ alarm }) => `Alarm: ${ALERT_KINDS[alarm as AlarmKind].label.toLowerCase()}`,
  'vehicle.alarm_cleared': 'Its alarms were cleared',
  'vehicle.checked': ({ problem }) => (problem ? 'Failed its check' : 'Passed its check'),
  'vehicle.edited': ({ changes }, cities) =>
    Object.entries(changes as Record<string, Change>)
      .map(([field, change]) => describeChange(field, change, cities))
      .join('. '),
  'vehicle.retired': ({ imei }) =>
    typeof imei === 'string' ? `Retired, which freed IMEI ${imei}` : 'Retired',
};

export function describeEvent({ kind, data }: VehicleEvent, cityNames: Names): string {
  const wording = EVENTS[kind] ?? wordsFor({}, kind);
  return typeof wording === 'string' ? wording : wording(data, cityNames);
}
