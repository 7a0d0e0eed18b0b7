import type { Trip } from '@scooter/core/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoCapture } from '../../components/camera/PhotoCapture';
import { Meter } from '../../components/ride/Meter';
import { RideFailure } from '../../components/ride/RideFailure';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { space } from '../../contexts/theme/tokens';
import { useVehicleFollowingRider } from '../../hooks/sandbox/useSimulatedVehicle';
import { useFinishes } from '../../hooks/useFinishes';
import { useFinishTrip } from '../../hooks/useFinishTrip';
import { useHasConnection } from '../../hooks/useHasConnection';
import { usePosition } from '../../hooks/usePosition';
import { useVehicleCommand } from '../../hooks/useTripActions';

/** The shutter needs no connection: the spot has been checked, and the photo stops the meter. */
export function FinishScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  const { position } = usePosition();
  const { refusal } = useFinishes();
  const finish = useFinishTrip(trip);
  const command = useVehicleCommand(trip.id);
  const carriesHelmets = trip.vehicleType === 'scooter';
  const [areHelmetsStored, setHelmetsStored] = useState(!carriesHelmets);
  useVehicleFollowingRider(trip, position);

  return (
    <Screen title={t('ride.finish.title')} scroll={false}>
      <View style={styles.status}>
        <Panel style={styles.meter}>
          <Meter trip={trip} compact />
        </Panel>
        <RideFailure actions={[command]} />
        {refusal !== undefined && <Notice message={refusal} />}
      </View>
      <PhotoCapture
        frame="vehicle"
        hint={t('ride.finish.hint')}
        shutterLabel={t('ride.finish.shutter')}
        disabledReason={areHelmetsStored ? undefined : t('ride.finish.helmetFirst')}
        onCapture={(uri, takenAt) => finish.mutateAsync({ uri, takenAt, position })}
      >
        {carriesHelmets && (
          <Checkbox
            label={t('ride.finish.helmet')}
            checked={areHelmetsStored}
            onChange={setHelmetsStored}
          />
        )}
      </PhotoCapture>
      <Button
        variant="quiet"
        label={t('ride.finish.back')}
        busy={command.isPending}
        disabled={!hasConnection || finish.isPending}
        onPress={() => command.mutate('resume')}
        style={styles.back}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.lg, gap: space.sm },
  meter: { paddingVertical: space.sm },
  back: { marginTop: -space.sm, marginBottom: space.sm },
});
