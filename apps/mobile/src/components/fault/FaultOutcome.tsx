import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { SAFETY_PARTS } from '@scooter/core';
import type { DamageReport } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FaultSource } from '../../types/fault';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

interface FaultOutcomeProps {
  report: DamageReport;
  from: FaultSource;
  /** Whether an earlier report has made the live trip free already. */
  wasFree: boolean;
  isPhotoQueued: boolean;
}

type Outcome = 'cancelledFree' | 'cancelled' | 'free' | 'mustPark' | 'billed' | 'refunded';

function outcomeOf({ report, from, wasFree }: FaultOutcomeProps): Outcome | undefined {
  const { isFree, part } = report;
  if (from === 'receipt') return isFree ? 'refunded' : undefined;
  if (from !== 'trip') return isFree ? 'cancelledFree' : 'cancelled';
  if (isFree || wasFree) return 'free';
  return SAFETY_PARTS.includes(part) ? 'mustPark' : 'billed';
}

/** What a report did to the vehicle and to the fare. */
export function FaultOutcome(props: FaultOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const outcome = outcomeOf(props);
  // A report from an old receipt withdraws nothing, and the answer does not say which this was.
  const isWithdrawn = props.from !== 'receipt' && SAFETY_PARTS.includes(props.report.part);
  const vehicle = t(isWithdrawn ? 'fault.withdrawn' : 'fault.willCheck');
  return (
    <>
      <EmptyState
        icon={faCircleCheck}
        title={t('receipt.report.thanks')}
        message={outcome ? `${vehicle} ${t(`fault.outcome.${outcome}`)}` : vehicle}
      />
      {props.isPhotoQueued && <Notice tone="info" message={t('fault.photo.queued')} />}
    </>
  );
}
