import AsyncStorage from '@react-native-async-storage/async-storage';
import { STAYED_PUT_M } from '@scooter/core';
import type { Trip } from '@scooter/core/api';

const STORAGE_KEY = 'lampo.lostConnection';

interface Loss {
  tripId: string;
  /** On the server's clock. */
  since: string;
  /** When the server was next heard. */
  until?: string;
  /** The trip's distance when the server was next heard. Riding before that is the server's to judge. */
  distanceKm?: number;
}

export interface TimeOffline {
  offlineSince?: string;
  offlineUntil?: string;
}

type Progress = Pick<Trip, 'id' | 'distanceKm' | 'timeline'>;

function hasRiddenOn({ distanceKm, timeline }: Progress, loss: Loss): boolean {
  return (
    (distanceKm - (loss.distanceKm ?? distanceKm)) * 1000 > STAYED_PUT_M ||
    timeline.some(({ kind, at }) => kind === 'resumed' && Date.parse(at) > Date.parse(loss.since))
  );
}

/** Since when the app could not reach the server during a trip, until the server has been told. */
export class LostConnection {
  private loss: Promise<Loss | null> = AsyncStorage.getItem(STORAGE_KEY)
    .then((stored) => JSON.parse(stored ?? 'null') as Loss | null)
    .catch(() => null);

  /** The server takes one stretch, so a connection that comes and goes adds up into its last loss. */
  begin(tripId: string, at: number): void {
    this.update((loss) => {
      if (loss?.tripId !== tripId) return { tripId, since: new Date(at).toISOString() };
      if (!loss.until) return loss;
      const lostMs = Date.parse(loss.until) - Date.parse(loss.since);
      return { tripId, since: new Date(at - lostMs).toISOString() };
    });
  }

  /** Takes in what the server has just said of the live trip. */
  follow(trip: Progress, at: number): void {
    this.update((loss) => {
      if (loss?.tripId !== trip.id || hasRiddenOn(trip, loss)) return null;
      return loss.until
        ? loss
        : { ...loss, until: new Date(at).toISOString(), distanceKm: trip.distanceKm };
    });
  }

  /** Hands the time to a pause, park or finish, and forgets it once that call has succeeded. */
  async tell<Answer>(
    tripId: string,
    call: (offline: TimeOffline) => Promise<Answer>,
  ): Promise<Answer> {
    const told = await this.loss;
    const answer = await call(
      told?.tripId === tripId ? { offlineSince: told.since, offlineUntil: told.until } : {},
    );
    this.update((loss) => (loss?.tripId === tripId ? null : loss));
    return answer;
  }

  private update(change: (loss: Loss | null) => Loss | null): void {
    this.loss = this.loss.then(async (before) => {
      const after = change(before);
      // Full storage must not stand in the way of finishing.
      if (after !== before)
        await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(after)).catch(() => undefined);
      return after;
    });
  }
}
