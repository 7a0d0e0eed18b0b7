import { useIsFocused, useNavigation } from '@react-navigation/native';
import { splitPrice, totalOf, type Currency } from '@scooter/core';
import type { ExtensionQuote } from '@scooter/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiForm } from '../../hooks/forms/useApiForm';
import { useCards } from '../../hooks/useCards';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useRidingBlock } from '../../hooks/useRidingBlock';
import { useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../types/navigation';
import { BlockFix } from '../account/BlockFix';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { PaymentSplit } from '../wallet/PaymentSplit';

interface CheckoutProps {
  form: Pick<ApiForm<object>, 'submit' | 'isSubmitting' | 'refusal'>;
  quoteQuery: UseQueryResult<ExtensionQuote>;
  currency: Currency;
  label: 'rentals.book' | 'rentals.extend.pay';
  /** The question that is asked before paying. */
  title: string;
  /** What is bought, and on which terms. */
  children: ReactNode;
}

/** The foot of a form that buys rental days. Nothing is paid before its dates and terms were shown. */
export function Checkout(props: CheckoutProps): ReactElement {
  const { form, quoteQuery, currency, label, title, children } = props;
  const { data: quote, error, refetch, isEnabled } = quoteQuery;
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation<ScreenProps<'Booking'>['navigation']>();
  const hasConnection = useHasConnection();
  const isFocused = useIsFocused();
  const block = useRidingBlock();
  const { data: wallet } = useWallet(currency);
  const card = useCards().data?.find(({ isDefault }) => isDefault);
  const [isAsking, setIsAsking] = useState(false);

  // A refusal, or something that the rider mended elsewhere, may have changed the quote.
  useEffect(() => {
    if (isEnabled && isFocused) void refetch({ cancelRefetch: false });
  }, [isEnabled, isFocused, refetch, form.refusal, block?.kind]);

  if (block) {
    return (
      <BlockFix block={block}>
        {(fix) => <Notice tone="warning" message={block.reason} action={fix} />}
      </BlockFix>
    );
  }
  if (quote?.refusal) return <Notice tone="warning" message={quote.refusal.message} />;

  const split = quote && wallet && splitPrice({ kind: 'booking', ...quote }, wallet);
  const amount = split ? money(totalOf(split), currency) : '';
  const needsCard = quote?.available && split && split.cardCents > 0 && !card;
  const refusal = form.refusal ?? error?.message;

  function whyNot(): string | undefined {
    if (!hasConnection) return t('common.needsConnection');
    if (!isEnabled) return t('rentals.checkDates');
    return quote?.available === false && !form.isSubmitting ? t('rentals.soldOut') : undefined;
  }

  return (
    <>
      {refusal !== undefined && <Notice message={refusal} />}
      <Button
        label={needsCard ? t('wallet.addCardToPay') : t(label, { amount }).trim()}
        busy={form.isSubmitting}
        disabled={!split || error !== null}
        disabledReason={whyNot()}
        onPress={() => (needsCard ? navigation.navigate('AddCard') : setIsAsking(true))}
      />
      <ConfirmDialog
        // A new price opens it anew, so that a tap meant for the old one is not taken.
        key={amount}
        visible={isAsking}
        title={title}
        confirmLabel={t('wallet.pay', { amount })}
        disabledReason={whyNot()}
        onConfirm={() => {
          setIsAsking(false);
          form.submit();
        }}
        onCancel={() => setIsAsking(false)}
      >
        {children}
        {split && <PaymentSplit split={split} card={card} />}
      </ConfirmDialog>
    </>
  );
}
