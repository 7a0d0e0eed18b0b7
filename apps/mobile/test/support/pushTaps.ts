const listeners = new Set<(response: object) => void>();
let lastResponse: object | null = null;

/** As on a phone, the last tap is kept until it is cleared, whether or not the app was running. */
export function tapPush(data: object) {
  const response = { notification: { request: { content: { data } } } };
  lastResponse = response;
  listeners.forEach((listener) => listener(response));
}

export const expoTapCalls = {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
