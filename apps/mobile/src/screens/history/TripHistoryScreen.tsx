import { isLiveTrip } from '@scooter/core';
import type { TripSummary } from '@scooter/core/api';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TripRow } from '../../components/receipt/TripRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { space } from '../../contexts/theme/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTripHistory } from '../../hooks/useTrips';
import type { ScreenProps } from '../../types/navigation';

export function TripHistoryScreen({ navigation }: ScreenProps<'TripHistory'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const history = useTripHistory();
  const showMap = (): void => navigation.popTo('Map');

  function open({ id, state }: TripSummary): void {
    if (isLiveTrip(state)) showMap();
    else navigation.navigate('Receipt', { tripId: id });
  }

  function loadOlder(): void {
    if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
  }

  const older = history.hasNextPage ? (
    <Button
      variant="quiet"
      label={t('receipt.history.older')}
      busy={isOnline && history.isFetchingNextPage}
      disabled={!isOnline}
      onPress={loadOlder}
    />
  ) : null;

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
              onEndReached={loadOlder}
              // By default a trip added at the top would stay hidden above the view.
              maintainVisibleContentPosition={{ disabled: true }}
              ListFooterComponent={older}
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
