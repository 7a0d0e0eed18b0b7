import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import type { Licence } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { LICENCE_TONES } from './licenceTones';

interface LicenceRowProps {
  licence: Licence | null;
  onPress: () => void;
}

export function LicenceRow({ licence, onPress }: LicenceRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={faIdCard}
      title={t('licence.title')}
      value={licence ? t(`licence.${licence.status}.name`) : t('licence.missing')}
      valueColor={licence ? LICENCE_TONES[licence.status] : 'warning'}
      onPress={onPress}
    />
  );
}
