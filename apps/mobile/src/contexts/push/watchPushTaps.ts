import type { PushTarget } from '@scooter/core';
import * as Notifications from 'expo-notifications';
import type { WatchPushTaps } from '../../types/push';

export const watchPushTaps: WatchPushTaps = (onTap) => {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // Or the next sign-in would open it again.
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    if (data?.screen) onTap(data as PushTarget);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};
