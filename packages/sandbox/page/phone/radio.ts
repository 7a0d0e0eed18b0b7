import { phone, type Frame } from './state';

/** Cuts the app's requests while the phone is offline. */
export function fitRadio(frame: Frame): void {
  Object.defineProperty(frame.navigator, 'onLine', { get: () => phone.get().online });
  phone.watch('online', (online) => {
    frame.dispatchEvent(new frame.Event(online ? 'online' : 'offline'));
    (frame.navigator as { connection?: EventTarget }).connection?.dispatchEvent(
      new frame.Event('change'),
    );
  });

  frame.XMLHttpRequest = class extends frame.XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (phone.get().online) super.send(body);
      else frame.setTimeout(() => this.dispatchEvent(new frame.ProgressEvent('error')));
    }
  };
}
