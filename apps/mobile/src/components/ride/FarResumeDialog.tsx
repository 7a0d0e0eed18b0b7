import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { Away } from './awayFromVehicle';

interface FarResumeDialogProps {
  away: Away;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before unlocking a vehicle that its rider is not standing at. */
export function FarResumeDialog({ away, ...answers }: FarResumeDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('ride.farResume.title')}
      message={
        away.distanceM === null
          ? t('ride.farResume.unknown')
          : t('ride.farResume.far', { distance: format.distance(away.distanceM) })
      }
      confirmLabel={t('ride.farResume.confirm')}
      {...answers}
    />
  );
}
