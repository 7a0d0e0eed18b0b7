import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Button } from '../../components/ui/Button';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Fact } from '../../components/vehicle/Fact';
import { CardDrawing } from '../../components/wallet/CardDrawing';
import { useAddCard } from '../../hooks/useCards';
import { useRefusal } from '../../hooks/useRefusal';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';

export function AddCardScreen({ navigation, route }: ScreenProps<'AddCard'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate, isPending, error } = useAddCard();
  const refusal = useRefusal(error)?.message;
  const isOnboarding = route.params?.onboarding === true;
  const leave = (): void => navigation.goBack();

  const submit = (): void =>
    mutate(undefined, {
      onSuccess(card) {
        if (!card) return;
        toast.confirm(t('wallet.addCard.saved'));
        leave();
      },
    });

  return (
    <Screen
      title={t('wallet.addCard.title')}
      onBack={isOnboarding ? undefined : leave}
      footer={
        <>
          <SubmitButton
            label={t('wallet.addCard.action')}
            form={{ submit, isSubmitting: isPending, refusal }}
          />
          {isOnboarding && <Button variant="quiet" label={t('common.later')} onPress={leave} />}
        </>
      }
    >
      <Panel>
        <CardDrawing />
      </Panel>
      <Fact icon={faBolt} text={t('wallet.addCard.nothingNow')} />
      <Fact icon={faWallet} text={t('wallet.creditFirst')} />
      <Fact icon={faLock} text={t('wallet.addCard.keptByStripe')} />
      <Text variant="caption" color="muted">
        {t('wallet.addCard.consent')}
      </Text>
    </Screen>
  );
}
