import { AppState, type NativeEventSubscription } from 'react-native';
import type { PositionState } from '../../types/position';
import { watchLocation } from './watchLocation';

/** One watch on the device's position, which runs only while a screen listens to it. */
export class PositionTracker {
  private state: PositionState = { status: 'locating', position: null };
  private readonly listeners = new Set<() => void>();
  private stopWatch?: () => void;
  private foreground?: NativeEventSubscription;

  readonly getState = (): PositionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) this.start();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.stop();
    };
  };

  /** Asks for the permission again. */
  readonly retry = (): void => this.watch(true);

  private start(): void {
    this.watch(true);
    this.foreground = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && this.state.status === 'denied') this.watch(false);
    });
  }

  private stop(): void {
    this.stopWatch?.();
    this.foreground?.remove();
    this.state = { status: 'locating', position: null };
  }

  private watch(mayAsk: boolean): void {
    this.stopWatch?.();
    this.stopWatch = watchLocation(
      {
        onPosition: (position) => this.publish({ status: 'located', position }),
        onDenied: () => this.publish({ status: 'denied', position: null }),
      },
      mayAsk,
    );
  }

  private publish(state: PositionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
