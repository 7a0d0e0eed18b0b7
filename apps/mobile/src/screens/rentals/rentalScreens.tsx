import type { ReactElement } from 'react';
import { Stack } from '../Stack';
import { BookingScreen } from './BookingScreen';
import { BookingsScreen } from './BookingsScreen';
import { RentalPointsScreen } from './RentalPointsScreen';

export function rentalScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RentalPoints" component={RentalPointsScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="Bookings" component={BookingsScreen} />
    </Stack.Group>
  );
}
