import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { rentalScreens } from './rentals/rentalScreens';
import { rideScreens } from './ride/rideScreens';
import { Stack } from './Stack';
import { walletScreens } from './wallet/walletScreens';

export function Navigator(): ReactElement {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {rideScreens()}
        {walletScreens()}
        {rentalScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
