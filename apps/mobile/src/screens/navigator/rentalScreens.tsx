import type { ReactElement } from 'react';
import { BookingDetailScreen } from '../rentals/BookingDetailScreen';
import { BookingScreen } from '../rentals/BookingScreen';
import { BookingsScreen } from '../rentals/BookingsScreen';
import { ExtendBookingScreen } from '../rentals/ExtendBookingScreen';
import { RentalPointsScreen } from '../rentals/RentalPointsScreen';
import { Stack } from './Stack';

export function rentalScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RentalPoints" component={RentalPointsScreen} />
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="Bookings" component={BookingsScreen} />
      <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
      <Stack.Screen name="ExtendBooking" component={ExtendBookingScreen} />
    </Stack.Group>
  );
}
