import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type { SupportContacts } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { CallRow } from './ContactRow';

const EMERGENCY_NUMBER = '112';

export function AccidentSteps({
  contacts,
}: {
  contacts: SupportContacts | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { insurerName, insurerPolicy, insurerPhone } = contacts ?? {};
  const policy = insurerPolicy && t('help.accident.policy', { number: insurerPolicy });
  const insurer = [insurerName, policy].filter(Boolean).join(' · ');
  return (
    <Section title={t('help.accident.title')}>
      <CallRow
        phone={EMERGENCY_NUMBER}
        title={t('help.accident.emergencyTitle', { number: EMERGENCY_NUMBER })}
        detail={t('help.accident.emergency')}
        titleColor="danger"
        iconColor="danger"
      />
      <ListRow
        icon={faShieldHalved}
        title={t('help.accident.insurer')}
        detail={insurer || t('help.accident.askForInsurer')}
      />
      {insurerPhone ? (
        <CallRow title={t('help.accident.callInsurer')} phone={insurerPhone} />
      ) : null}
      <ListRow
        icon={faCamera}
        title={t('help.accident.recordTitle')}
        detail={t('help.accident.record')}
      />
    </Section>
  );
}
