import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useAuth } from '../../hooks/useAuth';

export function useSignOutPrompt(): { ask: () => void; dialog: ReactElement } {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const [isAsking, setIsAsking] = useState(false);

  const dialog = (
    <ConfirmDialog
      visible={isAsking}
      title={t('account.signOut.question')}
      message={t('account.signOut.warning')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={signOut}
      onCancel={() => setIsAsking(false)}
    />
  );
  return { ask: () => setIsAsking(true), dialog };
}
