import type { WatchPushTaps } from '../../types/push';

/** Expo's push service does not reach browsers. */
export const watchPushTaps: WatchPushTaps = () => () => undefined;
