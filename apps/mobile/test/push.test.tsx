import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openFromMenu, press, sandbox } from './support/app';
import { poseAsDeployment } from './support/deployment';

poseAsDeployment();

let registered: unknown[];
axios.interceptors.response.use((response) => {
  const { config, status } = response;
  if (config.url?.endsWith('/me/push-token') && status < 300)
    registered.push(JSON.parse(config.data));
  return response;
});

beforeEach(() => {
  registered = [];
  jest.clearAllMocks();
});

it('asks for permission only when notifications are switched on, and registers the token', async () => {
  await openFromMenu(await sandbox.rider(), 'Profile');
  await screen.findByRole('switch', { name: /Notifications/ });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press(/Notifications/, 'switch');

  await waitFor(() => expect(registered).toEqual([{ token: 'ExponentPushToken[test]' }]));
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('points to the phone’s settings when permission is refused', async () => {
  jest
    .mocked(Notifications.requestPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as never);
  await openFromMenu(await sandbox.rider(), 'Profile');
  await press(/Notifications/, 'switch');

  expect(await screen.findByText(/^Allow notifications for Lampo/)).toBeOnTheScreen();
  expect(registered).toEqual([]);
});
