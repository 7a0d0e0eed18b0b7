import type { ReactElement } from 'react';
import { HelpScreen } from '../help/HelpScreen';
import { CodeScreen } from '../signUp/CodeScreen';
import { ContactScreen } from '../signUp/ContactScreen';
import { WelcomeScreen } from '../signUp/WelcomeScreen';
import { Stack } from './Stack';

/** All that can be seen while signed out. */
export function signUpScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUpContact" component={ContactScreen} />
      <Stack.Screen name="SignUpCode" component={CodeScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </Stack.Group>
  );
}
