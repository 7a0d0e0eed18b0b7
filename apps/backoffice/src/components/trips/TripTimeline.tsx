import { Text } from '@mantine/core';
import type { Trip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { formatTime } from '../format/dates';
import { Plate } from '../layout/Plate';
import classes from './TripTimeline.module.css';

const EVENT_LABELS: Record<Trip['timeline'][number]['kind'], string> = {
  unlocked: 'Unlocked',
  paused: 'Paused',
  auto_paused: 'Paused after standing still',
  resumed: 'Rode on',
  parked: 'Parked',
  photo_taken: 'Parking photo taken',
  locked: 'Locked',
  lock_unanswered: 'The lock did not answer',
  ended: 'Ended',
  disputed: 'Disputed',
  refunded: 'Fare lowered',
  upheld: 'Fare upheld',
};

const END_REASONS: Record<NonNullable<Trip['endReason']>, string> = {
  finished: 'The rider finished the trip.',
  lapsed: 'The rider never unlocked, so the trip lapsed.',
  cancelled: 'The rider cancelled before unlocking.',
  no_unlock: 'Ended because the vehicle did not unlock.',
  no_lock: 'Ended because the vehicle did not lock.',
  no_resume: 'Ended because the vehicle did not unlock after a pause.',
  abandoned: 'Ended because the vehicle was left while finishing.',
  paused_too_long: 'Ended because the pause ran too long.',
  staff: 'Ended by staff.',
};

export function TripTimeline({ trip }: { trip: Trip }): ReactNode {
  return (
    <Plate title="Timeline">
      <ol className={classes.timeline}>
        {trip.timeline.map(({ kind, at }, index) => (
          <li key={index}>
            <time dateTime={at}>{formatTime(at)}</time>
            {EVENT_LABELS[kind]}
          </li>
        ))}
      </ol>
      <Text size="sm" c="dimmed">
        {trip.endReason ? END_REASONS[trip.endReason] : 'The trip is still under way.'}
      </Text>
    </Plate>
  );
}
