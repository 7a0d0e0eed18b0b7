import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import type { Licence } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLicenceState } from '../../hooks/useLicenceState';
import { ListRow } from '../ui/ListRow';
import { LICENCE_TONES } from './licenceTones';

interface LicenceRowProps {
  licence: Licence | null;
  onPress: () => void;
}

export function LicenceRow({ licence, onPress }: LicenceRowProps): ReactElement {
  const { t } = useTranslation();
  const state = useLicenceState(licence);
  return (
    <ListRow
      icon={faIdCard}
      title={t('licence.title')}
      value={state ? t(`licence.${state}.name`) : t('licence.missing')}
      valueColor={state ? LICENCE_TONES[state] : 'warning'}
      onPress={onPress}
    />
  );
}
