import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { Trip } from '@scooter/core/api';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dock } from '../../components/map/Dock';
import { MapLayout } from '../../components/map/MapLayout';
import { RideFailure } from '../../components/ride/RideFailure';
import { RideMap } from '../../components/ride/RideMap';
import { Slider } from '../../components/ride/Slider';
import { TripPanel } from '../../components/ride/TripPanel';
import { TripToolbar } from '../../components/ride/TripToolbar';
import { DoubleTapShield } from '../../components/ui/DoubleTapShield';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useVehicleFollowingRider } from '../../hooks/sandbox/useSimulatedVehicle';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFinishes } from '../../hooks/useFinishes';
import { useFormat } from '../../hooks/useFormat';
import { useHasConnection } from '../../hooks/useHasConnection';
import { useMayPark } from '../../hooks/useMayPark';
import { usePosition } from '../../hooks/usePosition';
import { usePark, useVehicleCommand } from '../../hooks/useTripActions';
import { useWallet } from '../../hooks/useWallet';
import { useZones } from '../../hooks/useZones';

interface ActiveTripScreenProps {
  trip: Trip;
  onMenu: () => void;
}

export function ActiveTripScreen({ trip, onMenu }: ActiveTripScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasConnection = useHasConnection();
  const { position } = usePosition();
  const zones = useZones(trip.cityId);
  const styleUrl = useAppConfig().data?.mapStyleUrl;
  const { data: wallet } = useWallet(trip.currency);
  const mayPark = useMayPark(zones, { vehicle: trip.vehicle, phone: position });
  const command = useVehicleCommand(trip.id);
  const park = usePark(trip);
  const { refusal, forgetRefusal } = useFinishes();
  useVehicleFollowingRider(trip, position);

  const isPaused = trip.state === 'paused';
  const lastPause = trip.timeline.findLast(
    ({ kind }) => kind === 'paused' || kind === 'auto_paused',
  );
  const wasAutoPaused = isPaused && lastPause?.kind === 'auto_paused';
  // While it is ridden the vehicle is where the phone is, which is known sooner, and with no connection.
  const rider = isPaused ? null : position;
  const vehicle = useMemo(
    () =>
      trip.vehicle && (rider ? { ...trip.vehicle, lat: rider.lat, lng: rider.lng } : trip.vehicle),
    [trip.vehicle, rider],
  );
  const pausedRate = format.money(trip.tariff.pausedPerMinuteCents, trip.currency);

  const slider = (
    <Slider
      label={t('ride.trip.slide')}
      busy={park.isPending}
      disabled={command.isPending}
      disabledReason={hasConnection ? undefined : t('ride.noConnection.trip')}
      onComplete={() => {
        forgetRefusal();
        park.mutate(position);
      }}
    />
  );

  return (
    <MapLayout
      map={(inset) => vehicle && <RideMap {...{ vehicle, position, zones, inset, styleUrl }} />}
      top={
        <>
          <TripPanel trip={trip} wallet={wallet} />
          <TripToolbar mayPark={mayPark} onMenu={onMenu} />
        </>
      }
      bottom={
        <Dock action={slider}>
          <RideFailure actions={[park, command]} />
          {refusal !== undefined && <Notice message={refusal} />}
          {wasAutoPaused && <Notice tone="info" message={t('ride.trip.autoPaused')} />}
          <SwitchRow
            icon={faLock}
            title={t('ride.trip.pause')}
            detail={
              command.isPending
                ? t('ride.waitingForVehicle')
                : t('ride.trip.pauseRate', { price: pausedRate })
            }
            value={isPaused}
            disabled={!hasConnection}
            onChange={(pause) => {
              if (!command.isPending && !park.isPending) command.mutate(pause ? 'pause' : 'resume');
            }}
          />
          <DoubleTapShield />
        </Dock>
      }
    />
  );
}
