import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasConnection } from '../../hooks/useHasConnection';
import type { TopCaseAction } from '../../hooks/useTripActions';
import { Button, type ButtonProps } from '../ui/Button';
import { HELMET_ICON } from '../vehicle/vehicleIcons';

interface TopCaseButtonProps {
  topCase: TopCaseAction;
  variant?: ButtonProps['variant'];
}

export function TopCaseButton({
  topCase,
  variant = 'secondary',
}: TopCaseButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      icon={HELMET_ICON}
      label={t('ride.topCase.label')}
      aria-label={t('ride.topCase.open')}
      busy={topCase.isPending}
      disabled={!useHasConnection()}
      onPress={() => topCase.mutate()}
    />
  );
}
