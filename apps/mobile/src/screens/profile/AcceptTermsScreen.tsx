import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HtmlPage } from '../../components/account/HtmlPage';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useRefusal } from '../../hooks/useRefusal';
import { useTerms, useTermsOnOffer } from '../../hooks/useTerms';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';

export function AcceptTermsScreen({ navigation }: ScreenProps<'AcceptTerms'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { version, accept } = useTermsOnOffer();
  const terms = useTerms(version);
  const update = useMutation({ mutationFn: () => accept() });

  const onSuccess = (): void => {
    toast.confirm(t('account.terms.accepted'));
    navigation.goBack();
  };
  const form = {
    submit: () => update.mutate(undefined, { onSuccess }),
    isSubmitting: update.isPending,
    refusal: useRefusal(update.error)?.message,
  };

  const footer = terms.data !== undefined && (
    <>
      <Text variant="caption" color="muted" align="center">
        {t('account.terms.changed')}
      </Text>
      <SubmitButton form={form} label={t('account.terms.accept')} />
    </>
  );

  return (
    <Screen
      title={t('account.terms.changedTitle')}
      onBack={navigation.goBack}
      scroll={false}
      footer={footer}
    >
      <QueryView query={terms}>
        {(page) => <HtmlPage title={t('account.terms.title')} html={page} />}
      </QueryView>
    </Screen>
  );
}
