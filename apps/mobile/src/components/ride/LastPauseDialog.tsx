import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { pauseLimit } from './pauseLimit';

interface LastPauseDialogProps {
  trip: Trip;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a pause that the trip may not come back from. */
export function LastPauseDialog({ trip, ...answers }: LastPauseDialogProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const time = useFormat().time(trip.resumableUntil ?? now);
  const limit = pauseLimit(trip, now) ?? 'soon';
  return (
    <ConfirmDialog
      visible
      destructive
      title={t(`ride.lastPause.${limit}Title`)}
      message={t(`ride.lastPause.${limit}`, { time })}
      confirmLabel={t('ride.lastPause.confirm')}
      {...answers}
    />
  );
}
