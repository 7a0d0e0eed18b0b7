import type { ApiError } from '@scooter/core/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isVehicleSilent } from '../../contexts/api/askVehicle';
import { isOutage } from '../../contexts/api/failures';
import { useRefusal } from '../../hooks/useRefusal';
import { useSupport } from '../../hooks/useSupport';
import { Notice } from '../ui/Notice';

interface Action {
  error: ApiError | null;
  submittedAt: number;
}

export interface RideFailureProps {
  actions: readonly (Action | undefined)[];
  /** What the screen itself sees standing in the way, by the code of the refusal that it brings. */
  causes?: Partial<Record<string, boolean>>;
}

/** Why the rider's latest action failed, with the link to support if the vehicle is at fault. */
export function RideFailure({ actions, causes }: RideFailureProps): ReactNode {
  const { t } = useTranslation();
  const support = useSupport();
  const latest = actions
    .filter((action) => action !== undefined)
    .sort((a, b) => b.submittedAt - a.submittedAt)[0]?.error;
  const error = useRefusal(latest, latest && causes?.[latest.code]);
  if (isOutage(error)) return <Notice message={t('ride.outage')} />;
  return (
    error && (
      <Notice message={error.message} action={isVehicleSilent(error) ? support : undefined} />
    )
  );
}
