import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before a back button or gesture throws away what was typed. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));

  // A browser's own Back leaves the app, as a reload does.
  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [when]);

  const leave = (): void => {
    setHeldAction(undefined);
    if (heldAction) navigation.dispatch(heldAction);
  };

  return (
    <ConfirmDialog
      visible={heldAction !== undefined}
      title={t('account.leave.question')}
      message={t('account.leave.warning')}
      confirmLabel={t('account.leave.discard')}
      cancelLabel={t('account.leave.stay')}
      destructive
      onConfirm={leave}
      onCancel={() => setHeldAction(undefined)}
    />
  );
}
