import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import type { AppConfig } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { HelpSubject } from '../../types/help';
import { Text } from '../ui/Text';
import { wholePlate } from '../vehicle/wholePlate';
import { CallRow, ContactRow } from './ContactRow';

interface SupportContactsProps {
  config: AppConfig;
  subject: HelpSubject | undefined;
}

function mailUrl(email: string, about?: { name: string; id: string }): string {
  const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  if (!about) return url;
  const { name, id } = about;
  return `${url}?subject=${encodeURIComponent(name)}&body=${encodeURIComponent(`\r\n\r\n${name}\r\n${id}`)}`;
}

export function SupportContacts({ config, subject }: SupportContactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const email = config.supportUrl.replace('mailto:', '');
  const phone = config.support?.phone;
  const nameWith = ({ kind, at }: HelpSubject, plate: string): string =>
    t(`help.about.${kind}`, { plate, time: format.dateTime(at) });

  return (
    <View>
      {subject && <Text color="muted">{nameWith(subject, wholePlate(subject.plate))}</Text>}
      {phone ? <CallRow title={t('help.call')} phone={phone} /> : null}
      <ContactRow
        icon={faEnvelope}
        title={t('help.write')}
        detail={email}
        url={mailUrl(email, subject && { name: nameWith(subject, subject.plate), id: subject.id })}
      />
    </View>
  );
}
