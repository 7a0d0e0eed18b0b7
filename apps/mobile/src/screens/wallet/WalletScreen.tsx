import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { MoreButton } from '../../components/ui/MoreButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TransactionRow } from '../../components/wallet/TransactionRow';
import { WalletBalance } from '../../components/wallet/WalletBalance';
import { WalletCards } from '../../components/wallet/WalletCards';
import { space } from '../../contexts/theme/tokens';
import { useCurrencies } from '../../hooks/useCities';
import { useCity } from '../../hooks/useCity';
import { useRefreshWhenSettled, useTransactions, useWallet } from '../../hooks/useWallet';
import type { ScreenProps } from '../../types/navigation';

export function WalletScreen({ navigation, route }: ScreenProps<'Wallet'>): ReactElement {
  const { t } = useTranslation();
  const { city } = useCity();
  const currencies = useCurrencies();
  const walletQuery = useWallet(route.params?.currency ?? city?.currency);
  const transactions = useTransactions();
  const addCard = (): void => navigation.navigate('AddCard');
  useRefreshWhenSettled(walletQuery.data);

  return (
    <Screen title={t('wallet.title')} onBack={() => navigation.goBack()} scroll={false}>
      <QueryView query={walletQuery}>
        {(wallet) => (
          <FlashList
            data={transactions.data}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <TransactionRow
                transaction={item}
                onPress={
                  item.type === 'trip'
                    ? () => navigation.navigate('Receipt', { tripId: item.refId })
                    : undefined
                }
              />
            )}
            onEndReached={transactions.loadMore}
            // By default a new transaction would push the balance out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <View style={styles.header}>
                {currencies.length > 1 && (
                  <ChipGroup label={t('wallet.currency')}>
                    {currencies.map((currency) => (
                      <Chip
                        key={currency}
                        label={currency}
                        selected={currency === wallet.currency}
                        onPress={() => navigation.setParams({ currency })}
                      />
                    ))}
                  </ChipGroup>
                )}
                <WalletBalance wallet={wallet} onAddCard={addCard} />
                <WalletCards onAdd={addCard} />
                <QueryView query={transactions} part={t('wallet.history.title')}>
                  {(rows) => (
                    <Section title={t('wallet.history.title')}>
                      {rows.length === 0 && <Text color="muted">{t('wallet.history.empty')}</Text>}
                    </Section>
                  )}
                </QueryView>
              </View>
            }
            ListFooterComponent={
              <MoreButton list={transactions} label={t('wallet.history.older')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  header: { gap: space.lg },
});
