import { isLiveTrip } from '@scooter/core';
import type { TripSummary } from '@scooter/core/api';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TripRow } from '../../components/receipt/TripRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { MoreButton } from '../../components/ui/MoreButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { space } from '../../contexts/theme/tokens';
import { useTripHistory } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

export function TripHistoryScreen({ navigation }: ScreenProps<'TripHistory'>): ReactElement {
  const { t } = useTranslation();
  const history = useTripHistory();
  const showMap = (): void => navigation.popTo('Map');

  function open({ id, state }: TripSummary): void {
    if (isLiveTrip(state)) showMap();
    else navigation.navigate('Receipt', { tripId: id });
  }

  return (
    <Screen title={t('receipt.history.title')} onBack={() => navigation.goBack()} scroll={false}>
      <QueryView query={history}>
        {(trips) =>
          trips.length === 0 ? (
            <EmptyState
              title={t('receipt.history.emptyTitle')}
              message={t('receipt.history.empty')}
              action={{ label: t('receipt.history.findVehicle'), onPress: showMap }}
            />
          ) : (
            <FlashList
              data={trips}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <TripRow trip={item} onPress={() => open(item)} />}
              onEndReached={history.loadMore}
              // By default a trip added at the top would stay hidden above the view.
              maintainVisibleContentPosition={{ disabled: true }}
              ListFooterComponent={<MoreButton list={history} label={t('receipt.history.older')} />}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
