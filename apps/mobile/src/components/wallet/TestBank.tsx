import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaymentsContext } from '../../contexts/payments/PaymentsContext';
import { useRequired } from '../../contexts/useRequired';
import type { TestBankQuestion } from '../../types/payments';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { cardName } from './cardName';

/** In the sandbox, stands where Stripe's card sheet and a bank's 3-D Secure page would. */
export function TestBank(): ReactNode {
  const { t } = useTranslation();
  const question = useRequired(PaymentsContext).testBankQuestion;
  if (!question) return null;
  if (question.kind === 'card') return <TestCardChoice {...question} />;
  return (
    <ConfirmDialog
      visible
      title={t('wallet.testBank.secureTitle')}
      message={t('wallet.testBank.secure')}
      confirmLabel={t('wallet.testBank.approve')}
      onConfirm={() => question.answer(true)}
      onCancel={() => question.answer()}
    >
      <Button
        variant="danger"
        label={t('wallet.testBank.refuse')}
        onPress={() => question.answer(false)}
      />
    </ConfirmDialog>
  );
}

function TestCardChoice({
  cards,
  answer,
}: Extract<TestBankQuestion, { kind: 'card' }>): ReactElement {
  const { t } = useTranslation();
  const [chosenId, choose] = useState(cards[0]?.id);
  const oneOfEachKind = cards.filter(
    (card) => card === cards.find(({ behaviour }) => behaviour === card.behaviour),
  );
  const title = t('wallet.testBank.cardsTitle');
  return (
    <ConfirmDialog
      visible
      title={title}
      message={t('wallet.testBank.cards')}
      confirmLabel={t('wallet.testBank.save')}
      onConfirm={() => answer(chosenId)}
      onCancel={() => answer()}
    >
      <View role="radiogroup" aria-label={title}>
        {oneOfEachKind.map((card) => (
          <ChoiceRow
            key={card.id}
            title={t(`wallet.testBank.${card.behaviour}`)}
            detail={cardName(card)}
            selected={card.id === chosenId}
            onPress={() => choose(card.id)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}
