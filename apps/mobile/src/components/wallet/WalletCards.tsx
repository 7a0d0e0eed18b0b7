import type { PaymentMethod } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCards, useChangeCard } from '../../hooks/useCards';
import { useHasConnection } from '../../hooks/useHasConnection';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { QueryView } from '../ui/QueryView';
import { Refusal } from '../ui/Refusal';
import { CardList } from './CardList';
import { cardName } from './cardName';

export function WalletCards({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  const cards = useCards();
  const { mutate, isPending, error } = useChangeCard();
  const [removing, setRemoving] = useState<PaymentMethod>();
  const close = (): void => setRemoving(undefined);
  return (
    <>
      <QueryView query={cards} part={t('wallet.cards.title')}>
        {(items) => (
          <CardList
            cards={items}
            disabled={!hasConnection || isPending}
            onAdd={onAdd}
            onMakeDefault={({ id }) => mutate({ id, change: 'default' })}
            onRemove={setRemoving}
          />
        )}
      </QueryView>
      <Refusal error={error} />
      {removing && (
        <ConfirmDialog
          visible
          destructive
          title={t('wallet.cards.remove', { card: cardName(removing) })}
          message={t('wallet.cards.removeWarning')}
          confirmLabel={t('wallet.cards.removeConfirm')}
          busy={isPending}
          onConfirm={() => mutate({ id: removing.id, change: 'remove' }, { onSettled: close })}
          onCancel={close}
        />
      )}
    </>
  );
}
