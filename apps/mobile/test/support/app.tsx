import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { LatLng } from '@scooter/core/api';
import { Driver } from '@scooter/sandbox/testing/driver';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { tokenStore } from '../../src/contexts/session/tokenStore';
import { phone } from './phone';

export const sandbox = new Driver(process.env.SANDBOX_URL!);

configure({ asyncUtilTimeout: 30_000 });

axios.interceptors.request.use((request) => {
  if (phone.hasNetwork) return request;
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
});

// The cache keeps a read for a week, and that timer must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // A real server answers when it likes, so updates cannot all happen inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  phone.reset();
  await AsyncStorage.clear();
});

/** Starts the whole app, signed in. */
export async function openApp({ token }: { token: string }, at?: LatLng) {
  if (at) phone.standAt(at);
  await tokenStore.write(token);
  render(<App />);
}

export async function enabled(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'switch' = 'button',
) {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  return screen.getByRole(role, { name });
}

export async function press(...control: Parameters<typeof enabled>) {
  fireEvent.press(await enabled(...control));
}

export async function openFromMenu(rider: { token: string }, destination: string) {
  await openApp(rider);
  await press('Menu');
  await press(destination);
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Through the dialog on Android, and the wheels on iOS, which a second press puts away. */
export async function pickDate(label: string, date: Date) {
  await press(label);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.getByTestId('wheels').props;
  await act(async () => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await press(label);
}
