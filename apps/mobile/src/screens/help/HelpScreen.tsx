import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccidentSteps } from '../../components/help/AccidentSteps';
import { Answers } from '../../components/help/Answers';
import { SupportContacts } from '../../components/help/SupportContacts';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useAppConfig } from '../../hooks/useAppConfig';
import type { HelpSubject } from '../../types/help';
import type { ScreenProps } from '../../types/navigation';

/** Works with no connection: its words are in the app, and the contacts are kept on the phone. */
export function HelpScreen({
  navigation,
  subject,
}: ScreenProps<'Help'> & { subject?: HelpSubject }): ReactElement {
  const { t } = useTranslation();
  const query = useAppConfig();
  const { data: config } = query;
  return (
    <Screen title={t('help.title')} onClose={navigation.goBack}>
      {config ? (
        <SupportContacts config={config} subject={subject} />
      ) : (
        <QueryView query={query} part={t('help.support')}>
          {() => null}
        </QueryView>
      )}
      <AccidentSteps contacts={config?.support} />
      <Answers topic="parking" />
      <Answers topic="prices" />
    </Screen>
  );
}
