import AsyncStorage from '@react-native-async-storage/async-storage';
import { STAYED_PUT_M } from '@scooter/core';
import type { Trip } from '@scooter/core/api';

const STORAGE_KEY = 'lampo.lostConnection';

interface Loss {
  tripId: string;
  /** On the server's clock. */
  since: string;
  /** The trip's distance when the server was next heard. Riding before that is the server's to judge. */
  distanceKm?: number;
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

  /** A connection that comes and goes counts from the first time that it went. */
  begin(tripId: string, at: number): void {
    this.update((loss) => ({
      tripId,
      since: loss?.tripId === tripId ? loss.since : new Date(at).toISOString(),
    }));
  }

  /** Takes in what the server has just said of the live trip. */
  follow(trip: Progress): void {
    this.update((loss) => {
      if (loss?.tripId !== trip.id || hasRiddenOn(trip, loss)) return null;
      return loss.distanceKm === undefined ? { ...loss, distanceKm: trip.distanceKm } : loss;
    });
  }

  /** Hands the time to a pause, park or finish, and forgets it once that call has succeeded. */
  async tell<Answer>(
    tripId: string,
    call: (offlineSince: string | undefined) => Promise<Answer>,
  ): Promise<Answer> {
    const told = await this.loss;
    const answer = await call(told?.tripId === tripId ? told.since : undefined);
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
