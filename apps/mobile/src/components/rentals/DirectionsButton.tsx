import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import type { LatLng } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../ui/Button';

const DIRECTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://maps.apple.com/?daddr='
    : 'https://www.google.com/maps/dir/?api=1&destination=';

/** Goes by coordinates, which a maps app cannot misread as it can an address. */
export function DirectionsButton({ to }: { to: LatLng }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={faDiamondTurnRight}
      label={t('rentals.directions')}
      onPress={() => void Linking.openURL(`${DIRECTIONS_URL}${to.lat},${to.lng}`)}
    />
  );
}
