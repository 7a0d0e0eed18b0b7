import type { ReactElement } from 'react';
import { Stack } from '../Stack';
import { CodeScreen } from './CodeScreen';
import { ContactScreen } from './ContactScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** All that can be seen while signed out. */
export function signUpScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUpContact" component={ContactScreen} />
      <Stack.Screen name="SignUpCode" component={CodeScreen} />
    </Stack.Group>
  );
}
