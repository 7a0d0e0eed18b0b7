import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { faTrafficLight } from '@fortawesome/free-solid-svg-icons/faTrafficLight';
import type { VehicleType } from '@scooter/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { HELMET_ICON } from '../vehicle/vehicleIcons';

const ITEMS = [
  { name: 'helmet', icon: HELMET_ICON },
  { name: 'check', icon: faScrewdriverWrench },
  { name: 'rules', icon: faTrafficLight },
  { name: 'park', icon: faSquareParking },
] as const;

export function Checklist({ type }: { type: VehicleType }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list">
      {ITEMS.map(({ name, icon }) => (
        <View key={name} role="listitem">
          <ListRow
            icon={icon}
            iconColor="brand"
            title={t(`ride.start.${name}Title`)}
            detail={t(`ride.start.${name === 'helmet' && type === 'bike' ? 'bikeHelmet' : name}`)}
          />
        </View>
      ))}
    </View>
  );
}
