import { addDays, checkStay } from '@scooter/core';
import type { RentalPoint } from '@scooter/core/api';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StayDates } from '../../components/rentals/BookingFacts';
import { CancellationTerms } from '../../components/rentals/CancellationTerms';
import { Checkout } from '../../components/rentals/Checkout';
import { DateRangeFields } from '../../components/rentals/DateRangeFields';
import { ModelChoice } from '../../components/rentals/ModelChoice';
import { PointFacts } from '../../components/rentals/PointFacts';
import { QuotePanel } from '../../components/rentals/QuotePanel';
import { DoubleTapShield } from '../../components/ui/DoubleTapShield';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { OpenPurchases } from '../../components/wallet/OpenPurchases';
import { bookingSchema, type BookingValues } from '../../hooks/forms/bookingSchema';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useLiveBookings } from '../../hooks/useBookings';
import { useOpenPurchases } from '../../hooks/usePurchases';
import { useBook, useQuote, useRentalPoints } from '../../hooks/useRentals';
import type { ScreenProps } from '../../types/navigation';

type Navigation = ScreenProps<'Booking'>['navigation'];

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation();
  const point = useRentalPoints().data?.find(({ id }) => id === route.params.pointId);
  if (point) return <BookingForm point={point} navigation={navigation} />;
  return (
    <Screen title={t('rentals.title')} onBack={() => navigation.goBack()}>
      <Notice message={t('common.couldNotLoad')} />
    </Screen>
  );
}

function BookingForm({
  point,
  navigation,
}: {
  point: RentalPoint;
  navigation: Navigation;
}): ReactElement {
  const { t } = useTranslation();
  const book = useBook();
  const form = useApiForm<BookingValues>({
    schema: bookingSchema(t, point.today),
    defaultValues: {
      model: point.models[0],
      startDate: addDays(point.today, 2),
      endDate: addDays(point.today, 3),
    },
    async send(values): Promise<void> {
      const { status } = await book.mutateAsync({
        ...values,
        pointId: point.id,
        quotedCents: quote?.priceCents,
        quotedFeeCents: quote?.lateCancelFeeCents,
        isAnother: Boolean(ownBookingId),
      });
      if (status === 'succeeded') return navigation.replace('Bookings');
      // The payment may fail yet, so the form stays until it is decided.
      setAwaitedId((await quoteQuery.refetch()).data?.ownBookingId);
    },
  });
  const [model, startDate, endDate] = useWatch({
    control: form.control,
    name: ['model', 'startDate', 'endDate'],
  });
  const problem = startDate && endDate ? checkStay(startDate, endDate, point.today) : undefined;
  const quoteQuery = useQuote(
    problem === null ? { pointId: point.id, model, startDate, endDate } : undefined,
  );
  const quote = quoteQuery.data;
  // While it is being paid, that booking is this very one.
  const ownBookingId = book.isPending ? undefined : quote?.ownBookingId;
  const isOwn = ({ id }: { id: string }): boolean => id === ownBookingId;
  const isUnpaid = useOpenPurchases().some(isOwn);

  const [awaitedId, setAwaitedId] = useState<string | null>();
  const awaited = useLiveBookings().data?.find(({ id }) => id === awaitedId);
  useEffect(() => {
    if (awaited?.status === 'confirmed') navigation.replace('Bookings');
  }, [awaited?.status, navigation]);

  // The booking itself says more than that its answer was lost.
  const hasTurnedUp = ownBookingId && book.error?.code === 'may_have_paid';
  const checkout = (
    <>
      {ownBookingId && (
        <Notice
          tone="info"
          message={t('rentals.own')}
          action={{
            label: t('rentals.view'),
            onPress: () => navigation.navigate('BookingDetail', { bookingId: ownBookingId }),
          }}
        />
      )}
      <Checkout
        form={hasTurnedUp ? { ...form, refusal: undefined } : form}
        quoteQuery={quoteQuery}
        currency={point.currency}
        label="rentals.book"
        title={t(ownBookingId ? 'rentals.askAnother' : 'rentals.ask', { model })}
      >
        <Text>{point.name}</Text>
        {quote && <StayDates startDate={startDate} endDate={endDate} />}
        {quote && <CancellationTerms terms={quote} />}
      </Checkout>
    </>
  );
  const footer = (
    <>
      <OpenPurchases only={isOwn} />
      {!isUnpaid && checkout}
      <DoubleTapShield />
    </>
  );

  return (
    <Screen title={point.name} onBack={() => navigation.goBack()} footer={footer}>
      <PointFacts point={point} />
      <DateRangeFields control={form.control} today={point.today} problem={problem} />
      <ModelChoice point={point} control={form.control} />
      {quote && <QuotePanel quote={quote} />}
    </Screen>
  );
}
