import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LicenceSummary } from '../../components/licence/LicenceSummary';
import { NewDetailsNotice } from '../../components/licence/NewDetailsNotice';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useLicenceState } from '../../hooks/useLicenceState';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../types/navigation';
import { LicenceFormScreen } from './LicenceFormScreen';

export function LicenceScreen({ navigation, route }: ScreenProps<'Licence'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [isReplacing, setIsReplacing] = useState(false);
  const isOnboarding = route.params?.onboarding === true;
  const licence = me.data?.licence;
  const state = useLicenceState(licence);

  if (!licence || !state || isReplacing) {
    return (
      <LicenceFormScreen
        isOnboarding={isOnboarding}
        onSent={() => setIsReplacing(false)}
        onLeave={navigation.goBack}
      />
    );
  }

  const needsAnother = state !== 'pending' && state !== 'approved';
  const footer = (
    <>
      {(needsAnother || !isOnboarding) && (
        <Button
          label={t('licence.sendNew')}
          variant={needsAnother ? 'primary' : 'secondary'}
          onPress={() => setIsReplacing(true)}
        />
      )}
      {isOnboarding && (
        <Button
          label={t('common.continue')}
          variant={needsAnother ? 'quiet' : 'primary'}
          onPress={() => navigation.replace('AddCard', { onboarding: true })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('licence.title')}
      onBack={isOnboarding ? undefined : navigation.goBack}
      footer={footer}
    >
      <QueryView query={me}>
        {(rider) => (
          <>
            <LicenceSummary licence={licence} state={state} canRide={rider.hasValidLicence} />
            <NewDetailsNotice rider={rider} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
