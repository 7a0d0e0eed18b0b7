import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { Trip } from '@scooter/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '../../components/ride/Meter';
import { RidePage } from '../../components/ride/RidePage';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Panel } from '../../components/ui/Panel';
import { useFinishes } from '../../hooks/useFinishes';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useSupport } from '../../hooks/useSupport';

interface LockingScreenProps {
  trip: Trip;
  photoTakenAt: string;
}

/** Between the photo and the receipt: a moment as a rule, or until the connection is back. */
export function LockingScreen({ trip, photoTakenAt }: LockingScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  const support = useSupport();
  const time = useFormat().time(photoTakenAt);
  const stageOnline = useFinishes().isHeldUp ? 'outage' : 'locking';
  const stage = hasConnection ? stageOnline : 'kept';

  return (
    <RidePage title={t('ride.finish.stopped')} footer={<Button variant="quiet" {...support} />}>
      <Panel>
        <Meter trip={trip} stoppedAt={photoTakenAt} />
      </Panel>
      <EmptyState
        icon={hasConnection ? faLock : faCircleCheck}
        title={t(`ride.finish.${stage}Title`, { time })}
        message={t(`ride.finish.${stage}`, { time })}
      />
    </RidePage>
  );
}
