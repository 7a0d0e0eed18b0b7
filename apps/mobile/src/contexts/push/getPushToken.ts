import { BRAND_NAME } from '@scooter/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { GetPushToken } from '../../types/push';

export const getPushToken: GetPushToken = async () => {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Android 13 and later ask the rider only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: BRAND_NAME,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  if (!(await Notifications.requestPermissionsAsync()).granted) return 'denied';
  return { token: (await Notifications.getExpoPushTokenAsync()).data };
};
