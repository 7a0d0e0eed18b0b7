import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpTripContext } from '../contexts/navigation/HelpTripContext';
import { navigationRef } from '../contexts/navigation/navigationRef';

/** The way to Help, as an action for a notice or a button. */
export function useSupport(aboutTripId?: string): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const tripId = aboutTripId ?? use(HelpTripContext);
  return {
    label: t('common.contactSupport'),
    onPress: () => navigationRef.navigate('Help', { tripId }),
  };
}
