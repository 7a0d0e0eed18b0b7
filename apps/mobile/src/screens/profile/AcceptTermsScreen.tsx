import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HtmlPage } from '../../components/account/HtmlPage';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useUpdateMe } from '../../hooks/useMe';
import { useTerms } from '../../hooks/useTerms';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';

export function AcceptTermsScreen({ navigation }: ScreenProps<'AcceptTerms'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const terms = useTerms();
  const update = useUpdateMe();

  const onSuccess = (): void => {
    toast.confirm(t('account.terms.accepted'));
    navigation.goBack();
  };
  const form = {
    submit: () => update.mutate({ acceptTerms: true }, { onSuccess }),
    isSubmitting: update.isPending,
    refusal: update.error?.message,
  };
  // A saved copy may be the old terms, which are not what the rider is asked to accept.
  const html = terms.isFetchedAfterMount && terms.isSuccess ? terms.data : undefined;

  const footer = html !== undefined && (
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
      <QueryView query={{ data: html, error: terms.error, refetch: terms.refetch }}>
        {(page) => <HtmlPage title={t('account.terms.title')} html={page} />}
      </QueryView>
    </Screen>
  );
}
