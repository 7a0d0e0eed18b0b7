import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

interface SettingsOpenerProps {
  permission: 'camera' | 'location';
  onRetry: () => void;
  children: (open: () => void) => ReactNode;
}

/** Opens the app's page in the phone's settings. A page cannot open a browser's, so it says how. */
export function SettingsOpener({ permission, onRetry, children }: SettingsOpenerProps): ReactNode {
  const { t } = useTranslation();
  const [isExplaining, setExplaining] = useState(false);
  if (Platform.OS !== 'web') return children(() => void Linking.openSettings());

  return (
    <>
      {children(() => setExplaining(true))}
      <ConfirmDialog
        visible={isExplaining}
        title={t('ride.browserSettings.title')}
        message={t(`ride.browserSettings.${permission}`)}
        confirmLabel={t('common.retry')}
        onConfirm={() => {
          setExplaining(false);
          onRetry();
        }}
        onCancel={() => setExplaining(false)}
      />
    </>
  );
}
