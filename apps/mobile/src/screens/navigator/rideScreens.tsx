import type { ReactElement } from 'react';
import { RiderHelpScreen } from '../help/RiderHelpScreen';
import { TripHistoryScreen } from '../history/TripHistoryScreen';
import { MapScreen } from '../map/MapScreen';
import { DisputeScreen } from '../ride/DisputeScreen';
import { FaultReportScreen } from '../ride/FaultReportScreen';
import { ReceiptScreen } from '../ride/ReceiptScreen';
import { RideScreen } from '../ride/RideScreen';
import { Stack } from './Stack';

export function rideScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
      <Stack.Group screenOptions={{ presentation: 'fullScreenModal', gestureEnabled: false }}>
        <Stack.Screen name="Ride" component={RideScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="FaultReport" component={FaultReportScreen} />
        <Stack.Screen name="Dispute" component={DisputeScreen} />
        <Stack.Screen name="Help" component={RiderHelpScreen} />
      </Stack.Group>
    </>
  );
}
