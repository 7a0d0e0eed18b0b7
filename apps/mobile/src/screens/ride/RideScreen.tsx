import type { VehicleType } from '@scooter/core';
import type { Trip } from '@scooter/core/api';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NO_RIDE } from '../../contexts/query/rideCache';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useFinishes } from '../../hooks/useFinishes';
import { useExpiryOffline } from '../../hooks/useReservation';
import { isUnderWay, useRide } from '../../hooks/useRide';
import type { FaultSource } from '../../types/fault';
import type { ScreenProps } from '../../types/navigation';
import { ActiveTripScreen } from './ActiveTripScreen';
import { FinishScreen } from './FinishScreen';
import { LockingScreen } from './LockingScreen';
import { ReservationOverScreen } from './ReservationOverScreen';
import { ReservationScreen } from './ReservationScreen';
import { TripEndedScreen } from './TripEndedScreen';
import { TripStartScreen } from './TripStartScreen';

/**
 * One modal for the whole ride. The server's state alone picks the screen inside it, so a restart,
 * a second phone and a change that the server makes all arrive at the right one.
 */
export function RideScreen({ navigation }: ScreenProps<'Ride'>): ReactElement {
  const { data: ride = NO_RIDE } = useRide({ isWatched: true });
  const { kept } = useFinishes();
  const isLive = isUnderWay(ride);
  const [lastLive, setLastLive] = useState(ride);
  if (isLive && ride !== lastLive) setLastLive(ride);

  useExpiryOffline(ride.reservation);

  const isEmpty = !isUnderWay(lastLive);
  useEffect(() => {
    if (isEmpty) navigation.popTo('Map');
  }, [isEmpty, navigation]);

  // The map would only open this again, so going back leaves the app, as it does from the map.
  useAndroidBack(isLive ? () => BackHandler.exitApp() : undefined);
  const openMenu = (): void => navigation.navigate('Drawer');
  const close = (): void => navigation.popTo('Map');
  const reporter = (from: FaultSource, id: string, vehicleType: VehicleType) => (): void =>
    navigation.navigate('FaultReport', { from, id, vehicleType });

  function tripScreen(trip: Trip): ReactNode {
    const { id, vehicleType } = trip;
    const finish = kept.find(({ tripId }) => tripId === trip.id);
    if (finish) return <LockingScreen trip={trip} photoTakenAt={finish.photoTakenAt} />;
    if (!isLive) return <TripEndedScreen tripId={trip.id} onDone={close} />;
    if (trip.state === 'starting')
      return <TripStartScreen trip={trip} onReportFault={reporter('checklist', id, vehicleType)} />;
    if (trip.state === 'finishing') return <FinishScreen trip={trip} />;
    return (
      <ActiveTripScreen
        trip={trip}
        onMenu={openMenu}
        onReportFault={reporter('trip', id, vehicleType)}
      />
    );
  }

  function screen(): ReactNode {
    const { reservation, trip } = lastLive;
    if (trip) return tripScreen(trip);
    if (!reservation) return null;
    if (isLive)
      return (
        <ReservationScreen
          reservation={reservation}
          onMenu={openMenu}
          onReportFault={reporter('reservation', reservation.id, reservation.vehicle.type)}
          onCancelled={close}
        />
      );
    return <ReservationOverScreen reservation={reservation} onDone={close} />;
  }

  // On Android a native modal lies outside the app's own gesture root.
  return <GestureHandlerRootView style={styles.modal}>{screen()}</GestureHandlerRootView>;
}

const styles = StyleSheet.create({ modal: { flex: 1 } });
