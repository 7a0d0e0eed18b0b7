import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import type { Trip } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../contexts/theme/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useServerClock } from '../../hooks/useServerClock';
import { Button } from '../ui/Button';
import { DoubleTapShield } from '../ui/DoubleTapShield';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { wholePlate } from '../vehicle/wholePlate';
import type { Away } from './awayFromVehicle';
import { FarResumeDialog } from './FarResumeDialog';
import { LastPauseDialog } from './LastPauseDialog';
import { pauseLimit } from './pauseLimit';

type Command = 'pause' | 'resume';

interface PauseControlProps {
  trip: Trip;
  away: Away | undefined;
  isWaiting: boolean;
  onCommand: (command: Command) => void;
}

/** Pauses and resumes, and asks first where one tap could end the trip or leave the vehicle open. */
export function PauseControl({
  trip,
  away,
  isWaiting,
  onCommand,
}: PauseControlProps): ReactElement {
  const { t } = useTranslation();
  const clock = useServerClock();
  const hasConnection = useHasConnection();
  const price = useFormat().money(trip.tariff.pausedPerMinuteCents, trip.currency);
  const detail = isWaiting ? t('ride.waitingForVehicle') : t('ride.trip.pauseRate', { price });
  const isPaused = trip.state === 'paused';
  const command: Command = isPaused ? 'resume' : 'pause';
  const [asked, setAsked] = useState<Command>();
  const dismiss = (): void => setAsked(undefined);
  // The trip changed under the question, or the rider has reached the vehicle.
  if (asked && (asked !== command || (isPaused && !away))) dismiss();

  function send(): void {
    dismiss();
    onCommand(command);
  }

  function toggle(): void {
    if (isWaiting) return;
    if (isPaused ? away : pauseLimit(trip, clock.now())) setAsked(command);
    else send();
  }

  return (
    <>
      {isPaused ? (
        <View style={styles.resume}>
          <Text variant="caption" color="muted" align="center">
            {detail}
          </Text>
          <Button
            icon={faLockOpen}
            label={t('ride.trip.resume', { plate: wholePlate(trip.plate) })}
            busy={isWaiting}
            disabled={!hasConnection}
            onPress={toggle}
          />
          <DoubleTapShield />
        </View>
      ) : (
        <SwitchRow
          icon={faLock}
          title={t('ride.trip.pause')}
          detail={detail}
          value={false}
          disabled={!hasConnection}
          onChange={toggle}
        />
      )}
      {asked === 'pause' && <LastPauseDialog trip={trip} onConfirm={send} onCancel={dismiss} />}
      {asked === 'resume' && away && (
        <FarResumeDialog
          away={away}
          cancelLabel={away.distanceM === null ? undefined : t('ride.farResume.showWay')}
          onConfirm={send}
          onCancel={dismiss}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ resume: { gap: space.xs } });
