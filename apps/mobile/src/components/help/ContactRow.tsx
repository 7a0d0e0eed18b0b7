import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { compactPhone } from '@scooter/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import type { RowText } from '../ui/RowContent';

/** Opens the dialler or the mail app. The row shows the number or address, for a phone that has neither. */
export function ContactRow({ url, ...text }: RowText & { url: string }): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setFailed] = useState(false);
  const open = (): void =>
    void Linking.openURL(url).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <>
      <ListRow iconColor="brand" {...text} onPress={open} />
      {hasFailed && <Notice tone="warning" message={t('help.cannotOpen')} />}
    </>
  );
}

export function CallRow({ phone, ...text }: RowText & { phone: string }): ReactElement {
  return <ContactRow icon={faPhone} detail={phone} {...text} url={`tel:${compactPhone(phone)}`} />;
}
