import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type AccountParams = {
  Welcome: undefined;
  SignUpContact: undefined;
  SignUpCode: { contact: { email: string } | { phone: string } };
  SignUpDetails: undefined;
  Licence: { onboarding: true } | undefined;
  Drawer: undefined;
  CityPicker: undefined;
  Profile: undefined;
  PersonalData: undefined;
  Language: undefined;
  Terms: undefined;
  AcceptTerms: undefined;
  DeleteAccount: undefined;
};

type RideParams = {
  Map: undefined;
  Reservation: undefined;
  TripStart: undefined;
  ActiveTrip: undefined;
  Finish: undefined;
  Receipt: { tripId: string };
  TripHistory: undefined;
};

type WalletParams = {
  Wallet: undefined;
  AddCard: { onboarding: true } | undefined;
  Promotions: undefined;
};

type RentalParams = {
  RentalPoints: undefined;
  Booking: { pointId: string };
  Bookings: undefined;
};

export type StackParams = AccountParams & RideParams & WalletParams & RentalParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
