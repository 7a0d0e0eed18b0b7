import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppConfig } from './useAppConfig';

/** The link to support, as an action for a notice or a button. */
export function useSupport(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const supportUrl = useAppConfig().data?.supportUrl;
  if (!supportUrl) return undefined;
  return { label: t('common.contactSupport'), onPress: () => void Linking.openURL(supportUrl) };
}
