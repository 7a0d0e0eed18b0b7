import type { City, LatLng } from '@scooter/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCity } from '../../hooks/useCity';
import { isInCity, useCityAt } from '../../hooks/useMapCity';
import { Notice } from '../ui/Notice';

/** Offers the city that the rider is in while the map shows another. They may be looking on purpose. */
export function CityOffer({ shown, position }: { shown: City; position: LatLng }): ReactNode {
  const { t } = useTranslation();
  const { choose } = useCity();
  const here = useCityAt(position);
  if (!here || isInCity(position, shown)) return null;
  const { id, name } = here;
  return (
    <Notice
      tone="info"
      message={t('map.youAreIn', { name })}
      action={{ label: t('map.showCity', { name }), onPress: () => choose(id) }}
    />
  );
}
