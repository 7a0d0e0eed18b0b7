import type { Currency } from '@scooter/core';
import type { WalletTx } from '@scooter/core/api';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useTransactions } from '../../hooks/useWallet';
import { MoreButton } from '../ui/MoreButton';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TransactionRow } from './TransactionRow';

interface StatementProps {
  ref: Ref<FlashListRef<WalletTx>>;
  currency: Currency;
  onOpenTrip: (tripId: string) => void;
  /** Scrolls with the transactions, above them. */
  children: ReactNode;
}

export function Statement({ ref, currency, onOpenTrip, children }: StatementProps): ReactElement {
  const { t } = useTranslation();
  const transactions = useTransactions(currency);
  return (
    <FlashList
      ref={ref}
      data={transactions.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TransactionRow
          transaction={item}
          onPress={item.type === 'trip' ? () => onOpenTrip(item.refId) : undefined}
        />
      )}
      onEndReached={transactions.loadMore}
      // By default a new transaction would push the balance out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <QueryView query={transactions} part={t('wallet.history.title')}>
            {(rows) => (
              <Section title={t('wallet.history.title')}>
                {rows.length === 0 && <Text color="muted">{t('wallet.history.empty')}</Text>}
              </Section>
            )}
          </QueryView>
        </View>
      }
      ListFooterComponent={<MoreButton list={transactions} label={t('wallet.history.older')} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  header: { gap: space.lg },
});
