import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactChange } from '../../hooks/useContactChange';
import { useToast } from '../../hooks/useToast';
import type { Contact } from '../../types/accountForms';
import type { ScreenProps } from '../../types/navigation';
import { CodeFormScreen } from '../signUp/CodeFormScreen';

export function NewContactCodeScreen({
  navigation,
  route,
}: ScreenProps<'NewContactCode'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { sendCode, confirm } = useContactChange();

  async function verify(contact: Contact, code: string): Promise<void> {
    await confirm(contact, code);
    toast.confirm(t('account.personal.saved'));
    navigation.popTo('PersonalData');
  }

  return (
    <CodeFormScreen
      contact={route.params.contact}
      sendCode={sendCode}
      verify={verify}
      onBack={navigation.goBack}
    />
  );
}
