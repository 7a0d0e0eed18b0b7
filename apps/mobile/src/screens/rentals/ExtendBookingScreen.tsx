import { addDays } from '@scooter/core';
import type { LongRental } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StayDates } from '../../components/rentals/BookingFacts';
import { Checkout } from '../../components/rentals/Checkout';
import { DateField } from '../../components/ui/DateField';
import { DoubleTapShield } from '../../components/ui/DoubleTapShield';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { Readout } from '../../components/ui/Readout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { extensionSchema } from '../../hooks/forms/bookingSchema';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useBooking } from '../../hooks/useBookings';
import { useFormat } from '../../hooks/useFormat';
import { useExtend, useExtensionQuote } from '../../hooks/useRentals';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';

export function ExtendBookingScreen({
  navigation,
  route,
}: ScreenProps<'ExtendBooking'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const goBack = (): void => navigation.goBack();
  if (query.data) return <ExtensionForm booking={query.data} onDone={goBack} />;
  return (
    <Screen title={t('rentals.extend.title')} onBack={goBack}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ExtensionForm({
  booking,
  onDone,
}: {
  booking: LongRental;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { money, calendarDate } = useFormat();
  const today = useToday();
  const extend = useExtend(booking.id);
  const earliest = addDays(today > booking.endDate ? today : booking.endDate, 1);
  const form = useApiForm({
    schema: extensionSchema(t),
    defaultValues: { endDate: earliest },
    async send({ endDate }) {
      await extend.mutateAsync({ endDate, quotedCents: quote?.priceCents });
      onDone();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'endDate' });
  const quoteQuery = useExtensionQuote(
    booking.id,
    field.value > booking.endDate ? field.value : undefined,
  );
  const quote = quoteQuery.data;

  const footer = (
    <>
      <Checkout
        form={form}
        quoteQuery={quoteQuery}
        currency={booking.currency}
        label="rentals.extend.pay"
        title={t('rentals.extend.ask')}
      >
        {quote && <StayDates startDate={booking.startDate} endDate={field.value} />}
      </Checkout>
      <DoubleTapShield />
    </>
  );

  return (
    <Screen title={t('rentals.extend.title')} onBack={onDone} footer={footer}>
      <DateField
        label={t('rentals.extend.date')}
        hint={t('rentals.extend.now', { date: calendarDate(booking.endDate) })}
        value={field.value}
        onChange={field.onChange}
        min={addDays(booking.endDate, 1)}
        error={fieldState.error?.message}
      />
      {quote && (
        <Panel>
          <Readout
            size="title"
            label={t('rentals.extend.price')}
            value={money(quote.priceCents, quote.currency)}
          />
          <Text variant="caption" color="muted">
            {t('rentals.extend.difference')}
          </Text>
        </Panel>
      )}
    </Screen>
  );
}
