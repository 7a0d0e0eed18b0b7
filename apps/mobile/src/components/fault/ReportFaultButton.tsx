import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../ui/Button';

export function ReportFaultButton(props: Pick<ButtonProps, 'onPress' | 'disabled'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Button variant="secondary" icon={faScrewdriverWrench} label={t('fault.title')} {...props} />
  );
}
