import type { ReactElement } from 'react';
import { LicenceScreen } from '../licence/LicenceScreen';
import { CityPickerScreen } from '../menu/CityPickerScreen';
import { DrawerScreen } from '../menu/DrawerScreen';
import { AcceptTermsScreen } from '../profile/AcceptTermsScreen';
import { DeleteAccountScreen } from '../profile/DeleteAccountScreen';
import { LanguageScreen } from '../profile/LanguageScreen';
import { NewContactCodeScreen } from '../profile/NewContactCodeScreen';
import { NewContactScreen } from '../profile/NewContactScreen';
import { PersonalDataScreen } from '../profile/PersonalDataScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { TermsScreen } from '../profile/TermsScreen';
import { DetailsScreen } from '../signUp/DetailsScreen';
import { Stack } from './Stack';

export function accountScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="SignUpDetails" component={DetailsScreen} />
      <Stack.Screen name="Licence" component={LicenceScreen} />
      <Stack.Screen
        name="Drawer"
        component={DrawerScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="PersonalData" component={PersonalDataScreen} />
      <Stack.Screen name="NewContact" component={NewContactScreen} />
      <Stack.Screen name="NewContactCode" component={NewContactCodeScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="AcceptTerms" component={AcceptTermsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
