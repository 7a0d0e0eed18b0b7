import type { LatLng, TestCard } from '@scooter/core/api';
import type { CardGateway } from './payments';

/** What takes the place of Stripe's and Expo's modules when the server is a sandbox. */
export interface StandIns {
  cardGateway: CardGateway;
  pushTokenOf(riderId: string): string;
}

export interface SimulatedVehicle {
  /** Resolves once the server has the vehicle there, and at once with a real or a locked vehicle. */
  bringTo: (position: LatLng | null) => Promise<void>;
}

/** What the sandbox's stand-in for Stripe's own screens is asking. Undefined means cancelled. */
export type TestBankQuestion =
  | { kind: 'card'; cards: TestCard[]; answer: (cardId?: string) => void }
  | { kind: 'authenticate'; answer: (approve?: boolean) => void };
