import type { GetPushToken } from '../../types/push';

/** Expo's push service does not reach browsers. */
export const getPushToken: GetPushToken = async () => null;
