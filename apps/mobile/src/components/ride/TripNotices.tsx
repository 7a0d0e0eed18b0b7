import { LOW_RANGE_KM } from '@scooter/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useParkingVerdict, type ParkingQuestion } from '../../hooks/useParking';
import { Notice } from '../ui/Notice';
import { awayFromVehicle } from './awayFromVehicle';
import { pauseLimit } from './pauseLimit';

function PauseNotices({ trip, phone }: ParkingQuestion): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { locked, resumableUntil, timeline } = trip;
  const isNearLimit = pauseLimit(trip, useNow()) !== undefined;
  const lastPause = timeline.findLast(({ kind }) => kind === 'paused' || kind === 'auto_paused');
  // On a small phone the way back needs the room more than the reason for the pause does.
  const showsWayBack = Boolean(awayFromVehicle(trip, phone)?.distanceM);
  return (
    <>
      {!locked && <Notice tone="warning" message={t('ride.trip.notLocked')} />}
      {locked && lastPause?.kind === 'auto_paused' && !showsWayBack && (
        <Notice tone="info" message={t('ride.trip.autoPaused')} />
      )}
      {isNearLimit && resumableUntil && (
        <Notice
          tone="warning"
          message={t('ride.lastPause.soon', { time: format.time(resumableUntil) })}
        />
      )}
    </>
  );
}

/** What a rider must know about a live trip, the most pressing first. */
export function TripNotices(question: ParkingQuestion): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip } = question;
  const hasLeftArea = useParkingVerdict(question)?.hasLeftArea === true;
  const rangeKm = trip.vehicle?.rangeKm ?? Infinity;
  return (
    <>
      {trip.waiver === 'fault' ? (
        <Notice tone="good" message={t('ride.trip.freeForFault')} />
      ) : (
        trip.isWithdrawn && <Notice tone="warning" message={t('ride.trip.withdrawn')} />
      )}
      {rangeKm <= LOW_RANGE_KM && (
        <Notice
          tone="warning"
          message={t('ride.trip.lowRange', { range: format.distance(rangeKm * 1000) })}
        />
      )}
      {hasLeftArea && <Notice tone="warning" message={t('ride.trip.leftArea')} />}
      {trip.state === 'paused' && <PauseNotices {...question} />}
    </>
  );
}
