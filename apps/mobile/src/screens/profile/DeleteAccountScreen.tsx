import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faEraser } from '@fortawesome/free-solid-svg-icons/faEraser';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ForfeitWarnings } from '../../components/account/ForfeitWarnings';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Refusal } from '../../components/ui/Refusal';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAllWallets, useDeleteAccount, useHasOpenDispute } from '../../hooks/useAccountDeletion';
import { useHasConnection } from '../../hooks/useHasConnection';
import type { ScreenProps } from '../../types/navigation';

const FACTS = [
  { key: 'erased', icon: faEraser },
  { key: 'kept', icon: faBoxArchive },
  { key: 'first', icon: faListCheck },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const wallets = useAllWallets();
  const dispute = useHasOpenDispute();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const noConnectionReason = useHasConnection() ? undefined : t('common.needsConnection');
  const closeDialog = (): void => setIsConfirming(false);

  const footer = (
    <>
      <Refusal error={deletion.error} />
      <Button
        variant="danger"
        label={t('account.deletion.action')}
        // Nobody deletes before seeing what they would lose.
        busy={wallets.isFetching || dispute.isFetching}
        disabledReason={noConnectionReason}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen title={t('account.deletion.title')} onBack={navigation.goBack} footer={footer}>
      <Text>{t('account.deletion.intro')}</Text>
      <ForfeitWarnings wallets={wallets.data ?? []} />
      {dispute.data && <Notice tone="warning" message={t('account.deletion.losesDispute')} />}
      <View>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`account.deletion.${key}`)}
            detail={t(`account.deletion.${key}Detail`)}
          />
        ))}
      </View>
      <ConfirmDialog
        visible={isConfirming}
        title={t('account.deletion.question')}
        message={t('account.deletion.final')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.keep')}
        destructive
        busy={deletion.isPending}
        disabledReason={noConnectionReason}
        onConfirm={() => deletion.mutate(undefined, { onError: closeDialog })}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
