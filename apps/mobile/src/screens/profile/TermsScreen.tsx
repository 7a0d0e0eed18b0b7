import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HtmlPage } from '../../components/account/HtmlPage';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useTerms } from '../../hooks/useTerms';
import type { ScreenProps } from '../../types/navigation';

export function TermsScreen({ navigation, route }: ScreenProps<'Terms'>): ReactElement {
  const { t } = useTranslation();
  const terms = useTerms(route.params.version);
  const title = t('account.terms.title');

  return (
    <Screen title={title} onBack={navigation.goBack} scroll={false}>
      <QueryView query={terms}>{(html) => <HtmlPage title={title} html={html} />}</QueryView>
    </Screen>
  );
}
