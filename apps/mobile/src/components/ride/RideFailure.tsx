import type { ApiError } from '@scooter/core/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isVehicleSilent } from '../../contexts/api/askVehicle';
import { isOutage } from '../../contexts/api/failures';
import { useSupport } from '../../hooks/useSupport';
import { Notice } from '../ui/Notice';

interface Action {
  error: ApiError | null;
  submittedAt: number;
}

/** Why the rider's latest action failed, with the link to support if the vehicle is at fault. */
export function RideFailure({ actions }: { actions: readonly Action[] }): ReactNode {
  const { t } = useTranslation();
  const support = useSupport();
  const error = [...actions].sort((a, b) => b.submittedAt - a.submittedAt)[0]?.error;
  if (isOutage(error)) return <Notice message={t('ride.outage')} />;
  return (
    error && (
      <Notice message={error.message} action={isVehicleSilent(error) ? support : undefined} />
    )
  );
}
