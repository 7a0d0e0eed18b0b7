import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupport } from '../../hooks/useSupport';
import { IconButton } from '../ui/IconButton';

export function HelpButton({ floating }: { floating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { onPress } = useSupport();
  return <IconButton icon={faCircleQuestion} label={t('help.title')} {...{ floating, onPress }} />;
}
