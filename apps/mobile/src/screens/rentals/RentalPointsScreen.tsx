import { distanceM } from '@scooter/core';
import type { RentalPoint } from '@scooter/core/api';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FleetMap } from '../../components/map/FleetMap';
import { PointCard } from '../../components/rentals/PointCard';
import { RentalHero } from '../../components/rentals/RentalHero';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { space } from '../../contexts/theme/tokens';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useCity } from '../../hooks/useCity';
import { useRentalPoints } from '../../hooks/useRentals';
import type { ScreenProps } from '../../types/navigation';

const VIEWS = ['list', 'map'] as const;

export function RentalPointsScreen({ navigation }: ScreenProps<'RentalPoints'>): ReactElement {
  const { t } = useTranslation();
  const points = useRentalPoints();
  return (
    <Screen title={t('rentals.title')} onBack={() => navigation.goBack()} scroll={false}>
      <QueryView query={points}>
        {(items) => (
          <Points
            points={items}
            onOpen={(pointId) => navigation.navigate('Booking', { pointId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Points({
  points,
  onOpen,
}: {
  points: RentalPoint[];
  onOpen: (pointId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const centre = useCity().city?.centre;
  const styleUrl = useAppConfig().data?.mapStyleUrl;
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [selectedId, select] = useState<string>();
  const nearestFirst = useMemo(
    () =>
      points
        .filter(({ offers }) => offers.length > 0)
        .sort((a, b) => (centre ? distanceM(a, centre) - distanceM(b, centre) : 0)),
    [points, centre],
  );
  const focus = useMemo(() => ({ fit: nearestFirst }), [nearestFirst]);
  const selected = nearestFirst.find(({ id }) => id === selectedId) ?? nearestFirst[0];
  if (!selected)
    return <EmptyState title={t('rentals.noPointsTitle')} message={t('rentals.noPoints')} />;

  const card = (point: RentalPoint): ReactElement => (
    <PointCard point={point} onPress={() => onOpen(point.id)} />
  );
  return (
    <>
      <View style={styles.top}>
        <ChipGroup label={t('rentals.title')}>
          {VIEWS.map((name) => (
            <Chip
              key={name}
              grow
              label={t(`rentals.${name}`)}
              selected={view === name}
              onPress={() => setView(name)}
            />
          ))}
        </ChipGroup>
      </View>
      {view === 'list' ? (
        <FlashList
          data={nearestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={styles.row}>{card(item)}</View>}
          ListHeaderComponent={RentalHero}
          contentContainerStyle={styles.list}
        />
      ) : (
        <>
          <View style={styles.map}>
            <FleetMap
              focus={focus}
              places={nearestFirst}
              selectedId={selected.id}
              onSelect={select}
              styleUrl={styleUrl}
            />
          </View>
          <View style={styles.selected}>{card(selected)}</View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  row: { paddingTop: space.md },
  selected: { padding: space.lg },
  map: { flex: 1 },
});
