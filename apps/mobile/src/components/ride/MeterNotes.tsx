import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { BEST_PRICE_DAY_MS, noticeableFreeTime, type Fare } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui/Text';
import { Fact } from '../vehicle/Fact';

interface MeterNotesProps {
  trip: Trip;
  fare: Fare;
  at: number;
}

function BestPriceNote({ trip, fare: { day }, at }: MeterNotesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { bestPrice, passes, currency } = trip;
  const hasPass = passes.some(({ from, to }) => Date.parse(from) <= at && at < Date.parse(to));
  if (!bestPrice || hasPass) return null;
  if (day && day.spentCents >= bestPrice.capCents) {
    const time = format.duration((day.from + BEST_PRICE_DAY_MS - at) / 1000);
    return <Fact icon={faTicket} color="good" text={t('ride.meter.capReached', { time })} />;
  }
  return (
    <Text variant="caption" color="muted">
      {t('ride.meter.cap', { cap: format.money(bestPrice.capCents, currency) })}
    </Text>
  );
}

/** Why the cost is less than the clock and the tariff would make it. */
export function MeterNotes(props: MeterNotesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { waiver } = props.trip;
  const { freeSeconds } = props.fare;
  if (waiver) {
    const icon = waiver === 'fault' ? faCircleCheck : faScaleBalanced;
    return <Fact icon={icon} color="good" text={t(`ride.meter.${waiver}`)} />;
  }
  return (
    <>
      {noticeableFreeTime(freeSeconds).map((reason) => (
        <Fact
          key={reason}
          icon={faCircleCheck}
          color="good"
          text={t(`ride.meter.${reason}`, { time: format.duration(freeSeconds[reason]) })}
        />
      ))}
      <BestPriceNote {...props} />
    </>
  );
}
