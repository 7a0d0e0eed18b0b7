import type { LongRental } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingHeadline, StayDates } from '../../components/rentals/BookingFacts';
import { CancelButton, CancelDialog } from '../../components/rentals/CancelBooking';
import { CancellationTerms } from '../../components/rentals/CancellationTerms';
import { DirectionsButton } from '../../components/rentals/DirectionsButton';
import { PointFacts } from '../../components/rentals/PointFacts';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { Readout } from '../../components/ui/Readout';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { OpenPurchases } from '../../components/wallet/OpenPurchases';
import { space } from '../../contexts/theme/tokens';
import { useBooking } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../types/navigation';

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const [isCancelling, setIsCancelling] = useState(false);
  const { status, extension } = query.data ?? {};
  const canExtend = (status === 'confirmed' || status === 'active') && !extension;
  return (
    <Screen
      title={t('rentals.booking')}
      onBack={() => navigation.goBack()}
      footer={
        canExtend && (
          <Button
            label={t('rentals.extend.title')}
            onPress={() => navigation.navigate('ExtendBooking', { bookingId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(booking) => <Details booking={booking} onCancel={() => setIsCancelling(true)} />}
      </QueryView>
      {isCancelling && (
        <CancelDialog bookingId={bookingId} onClose={() => setIsCancelling(false)} />
      )}
    </Screen>
  );
}

function Details({
  booking,
  onCancel,
}: {
  booking: LongRental;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { calendarDate } = useFormat();
  const { status, point, plate, note, extension } = booking;
  return (
    <>
      {booking.isOverdue && <Notice message={t('rentals.overdue')} />}
      <OpenPurchases only={({ id }) => id === booking.id || id === extension?.id} />
      <Panel>
        <BookingHeadline booking={booking} />
        <Readout size="title" label={t('rentals.reference')} value={booking.reference} />
        <StayDates {...booking} />
        {plate !== null && <Readout label={t('rentals.plate')} value={plate} />}
      </Panel>
      {note !== null && <Notice tone="info" title={t('rentals.note')} message={note} />}
      <Section title={booking.pointName} gap={space.md}>
        <PointFacts point={point} />
        <DirectionsButton to={point} />
        {status === 'confirmed' && (
          <Text>{t('rentals.pickUpBy', { date: calendarDate(booking.lastPickUpDate) })}</Text>
        )}
        {status === 'active' && !booking.isOverdue && (
          <Text>
            {t('rentals.returnBy', { date: calendarDate(booking.endDate), time: point.closesAt })}
          </Text>
        )}
      </Section>
      {status === 'confirmed' && (
        <Section title={t('rentals.cancel.heading')} gap={space.md}>
          <CancellationTerms terms={booking} />
          <CancelButton booking={booking} onPress={onCancel} />
        </Section>
      )}
    </>
  );
}
