import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { useIsFocused } from '@react-navigation/native';
import { BRAND_NAME } from '@scooter/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useCities } from '../../hooks/useCities';
import { useMapCity } from '../../hooks/useMapCity';
import { usePosition } from '../../hooks/usePosition';
import { isUnderWay, useRide } from '../../hooks/useRide';
import type { ScreenProps } from '../../types/navigation';
import { CityMapScreen } from './CityMapScreen';

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const cities = useCities();
  const city = useMapCity(usePosition().position);
  const isFocused = useIsFocused();
  const hasRide = isUnderWay(useRide().data);

  // This covers a new reservation, a restart and a ride begun on another phone alike.
  useEffect(() => {
    if (!hasRide || !isFocused) return;
    // A navigator sets its first state after its screens' effects, which would undo a move made now.
    const timer = setTimeout(() => navigation.navigate('Ride'));
    return () => clearTimeout(timer);
  }, [hasRide, isFocused, navigation]);

  if (city) return <CityMapScreen key={city.id} city={city} navigation={navigation} />;
  const menu = (
    <IconButton icon={faBars} label={t('map.menu')} onPress={() => navigation.navigate('Drawer')} />
  );
  return (
    <Screen title={BRAND_NAME} headerRight={menu}>
      <QueryView query={cities}>
        {() => <EmptyState title={t('map.noCityTitle')} message={t('map.noCity')} />}
      </QueryView>
    </Screen>
  );
}
