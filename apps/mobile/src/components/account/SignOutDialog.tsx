import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../hooks/useAuth';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface SignOutDialogProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutDialog({ visible, onCancel }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  return (
    <ConfirmDialog
      visible={visible}
      title={t('account.signOut.question')}
      message={t('account.signOut.warning')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
