import { addDays, checkStay, splitPrice } from '@scooter/core';
import type { RentalPoint } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BlockFix } from '../../components/account/BlockFix';
import { DateRangeFields } from '../../components/rentals/DateRangeFields';
import { ModelChoice } from '../../components/rentals/ModelChoice';
import { PointFacts } from '../../components/rentals/PointFacts';
import { QuotePanel } from '../../components/rentals/QuotePanel';
import { Button } from '../../components/ui/Button';
import { DoubleTapShield } from '../../components/ui/DoubleTapShield';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { PaymentSplit } from '../../components/wallet/PaymentSplit';
import { bookingSchema, type BookingValues } from '../../hooks/forms/bookingSchema';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useCards } from '../../hooks/useCards';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useBook, useQuote, useRentalPoints } from '../../hooks/useRentals';
import { useRidingBlock } from '../../hooks/useRidingBlock';
import { useWallet } from '../../hooks/useWallet';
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
  const { money } = useFormat();
  const hasConnection = useHasConnection();
  const block = useRidingBlock();
  const { data: wallet } = useWallet(point.currency);
  const card = useCards().data?.find(({ isDefault }) => isDefault);
  const book = useBook();

  const form = useApiForm<BookingValues>({
    schema: bookingSchema(t, point.today),
    defaultValues: {
      model: point.models[0],
      startDate: addDays(point.today, 2),
      endDate: addDays(point.today, 3),
    },
    async send(values) {
      await book.mutateAsync(
        { ...values, pointId: point.id, quotedCents: quote?.priceCents },
        { onError: () => void quoteQuery.refetch() },
      );
      navigation.replace('Bookings');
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
  const split =
    quote?.available &&
    wallet &&
    splitPrice({ kind: 'booking', priceCents: quote.priceCents }, wallet);
  const needsCard = split && split.cardCents > 0 && !card;
  const dayCents = point.offers.find((offer) => offer.model === model)?.dayCents ?? 0;
  const refusal = form.refusal ?? quoteQuery.error?.message;

  function whyNot(): string | undefined {
    if (!hasConnection) return t('common.needsConnection');
    if (problem !== null) return t('rentals.checkDates');
    return quote?.available === false ? t('rentals.soldOut') : undefined;
  }

  const action = block ? (
    <BlockFix block={block}>
      {(fix) => <Notice tone="warning" message={block.reason} action={fix} />}
    </BlockFix>
  ) : (
    <Button
      label={
        needsCard
          ? t('wallet.addCardToPay')
          : t('rentals.book', {
              amount: quote ? money(quote.priceCents, quote.currency) : '',
            }).trim()
      }
      busy={form.isSubmitting}
      disabled={!quote}
      disabledReason={whyNot()}
      onPress={needsCard ? () => navigation.navigate('AddCard') : form.submit}
    />
  );

  return (
    <Screen
      title={point.name}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {refusal !== undefined && <Notice message={refusal} />}
          {action}
          <DoubleTapShield />
        </>
      }
    >
      <PointFacts point={point} />
      <ModelChoice point={point} control={form.control} />
      <DateRangeFields control={form.control} today={point.today} problem={problem} />
      {quote && <QuotePanel quote={quote} lateFeeCents={dayCents * point.lateCancelFeeDays} />}
      {split && <PaymentSplit split={split} card={card} />}
    </Screen>
  );
}
