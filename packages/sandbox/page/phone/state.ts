import type { LatLng } from '@scooter/core/api';
import { useSyncExternalStore } from 'react';

/** The pretend phone. `token` and `cityId` are what the app, on the same origin, has stored. */
export interface PhoneState {
  position?: LatLng;
  online: boolean;
  token?: string;
  cityId?: string;
}

const POSITION_KEY = 'sandbox.position';

const storedByApp = (): Partial<PhoneState> => ({
  token: localStorage.getItem('lampo.token') ?? undefined,
  cityId: localStorage.getItem('lampo.city') ?? undefined,
});

const listeners = new Set<() => void>();
let state: PhoneState = {
  online: true,
  position:
    (JSON.parse(localStorage.getItem(POSITION_KEY) ?? 'null') as LatLng | null) ?? undefined,
  ...storedByApp(),
};
addEventListener('storage', () => phone.set(storedByApp()));

export const phone = {
  get: (): PhoneState => state,

  set(change: Partial<PhoneState>): void {
    if (Object.entries(change).every(([name, value]) => state[name as keyof PhoneState] === value))
      return;
    state = { ...state, ...change };
    if (change.position) localStorage.setItem(POSITION_KEY, JSON.stringify(change.position));
    for (const listener of listeners) listener();
  },

  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  watch<Name extends keyof PhoneState>(
    name: Name,
    onChange: (value: PhoneState[Name]) => void,
  ): () => void {
    let last = state[name];
    return phone.subscribe(() => {
      if (state[name] !== last) onChange((last = state[name]));
    });
  },
};

export const usePhone = (): PhoneState => useSyncExternalStore(phone.subscribe, phone.get);

export type Frame = Window & typeof globalThis;

export function replace(owner: object, name: string, value: unknown): void {
  Object.defineProperty(owner, name, { value, configurable: true });
}
