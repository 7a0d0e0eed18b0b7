import { MIN_AGE, VEHICLE_TYPES } from '@scooter/core';
import type { City } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useCities } from '../../hooks/useCities';
import { useCity } from '../../hooks/useCity';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../types/navigation';

export function CityPickerScreen({ navigation }: ScreenProps<'CityPicker'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCities();
  const { city: current, choose } = useCity();
  const title = t('account.city.title');

  const describe = ({ tariffs, currency, minAge }: City): string => {
    const rates = VEHICLE_TYPES.flatMap((type) => {
      const tariff = tariffs[type];
      if (!tariff) return [];
      const price = format.money(tariff.perMinuteCents, currency);
      return t('account.city.rate', { vehicle: t(`common.${type}`), price });
    });
    const ageLimit = minAge > MIN_AGE ? [t('account.city.minAge', { age: minAge })] : [];
    return [...rates, ...ageLimit].join(' · ');
  };

  const pick = ({ id }: City): void => {
    choose(id);
    navigation.goBack();
  };

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <QueryView query={query}>
        {(cities) =>
          cities.length === 0 ? (
            <EmptyState title={t('account.city.none')} message={t('account.city.noneNext')} />
          ) : (
            <View role="radiogroup" aria-label={title}>
              {cities.map((city) => (
                <ChoiceRow
                  key={city.id}
                  title={city.name}
                  detail={describe(city)}
                  selected={city.id === current?.id}
                  onPress={() => pick(city)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </Screen>
  );
}
