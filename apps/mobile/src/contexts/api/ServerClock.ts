import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'lampo.clockOffsetMs';
const LATENCY_ALLOWANCE_MS = 2_000;

/** The server's time, whatever the phone's clock says. It keeps running with no connection. */
export class ServerClock {
  private offsetMs?: number;

  readonly now = (): number => Date.now() + (this.offsetMs ?? 0);

  /** Recalls the last known offset, for a launch with no network. */
  async restore(): Promise<void> {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    if (stored !== null) this.offsetMs ??= Number(stored);
  }

  /** A slow answer makes the server seem behind. Ignoring that keeps timers from stepping back. */
  sync(serverTime: string): void {
    const offsetMs = Date.parse(serverTime) - Date.now();
    if (Number.isNaN(offsetMs)) return;
    const behindMs = (this.offsetMs ?? -Infinity) - offsetMs;
    if (behindMs >= 0 && behindMs < LATENCY_ALLOWANCE_MS) return;
    this.offsetMs = offsetMs;
    void AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
  }
}
