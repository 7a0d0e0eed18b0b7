import type { ReactElement } from 'react';
import { StepMeter } from '../../components/account/StepMeter';
import { useAuth } from '../../hooks/useAuth';
import type { ScreenProps } from '../../types/navigation';
import { CodeFormScreen } from './CodeFormScreen';

export function CodeScreen({ navigation, route }: ScreenProps<'SignUpCode'>): ReactElement {
  const { sendCode, signIn } = useAuth();
  const { contact, isReturning } = route.params;
  return (
    <CodeFormScreen
      contact={contact}
      sendCode={sendCode}
      verify={signIn}
      onBack={navigation.goBack}
    >
      {!isReturning && <StepMeter at="code" />}
    </CodeFormScreen>
  );
}
