import type { RentalQuote } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui/Text';

const MINUTE_MS = 60_000;

type Terms = Pick<RentalQuote, 'freeCancellationUntil' | 'lateCancelFeeCents' | 'currency'>;

export function CancellationTerms({ terms }: { terms: Terms }): ReactElement {
  const { t } = useTranslation();
  const { money, dateTime } = useFormat();
  const { freeCancellationUntil, lateCancelFeeCents, currency } = terms;
  const isFree = useNow(MINUTE_MS) <= Date.parse(freeCancellationUntil);
  const gaps = { date: dateTime(freeCancellationUntil), fee: money(lateCancelFeeCents, currency) };
  const words = lateCancelFeeCents === 0 ? 'alwaysFree' : isFree ? 'freeThenFee' : 'feeNow';
  return <Text color="muted">{t(`rentals.${words}`, gaps)}</Text>;
}
