import { distanceM } from '@scooter/core';
import type { Trip, User, Vehicle } from '@scooter/core/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from './api';
import { phone, usePhone } from './phone/state';

export interface Rider {
  me: User;
  trip: Trip | null;
  vehicle: Vehicle | undefined;
}

const CITY_REACH_M = 30_000;

/** Whoever is signed in on the phone. */
export function useRider(): Rider | undefined {
  const { token } = usePhone();
  return useQuery({
    queryKey: ['rider', token],
    enabled: token !== undefined,
    async queryFn() {
      const [me, { reservation, trip }] = await Promise.all([
        call('GET /me', token),
        call('GET /me/ride', token),
      ]);
      return { me, trip, vehicle: trip?.vehicle ?? reservation?.vehicle };
    },
  }).data;
}

/**
 * Puts the phone in the middle of whichever city the app is showing, unless it is there already. It
 * waits for the end of a ride, since the vehicle would come along.
 */
export function useFollowCity(rider: Rider | undefined): void {
  const { cityId, token } = usePhone();
  const mayLeave = token === undefined || (rider !== undefined && !rider.vehicle);
  const { data } = useQuery({
    queryKey: ['cities', cityId],
    queryFn: () => call('GET /cities'),
    refetchInterval: false,
  });
  const centre = (data?.items.find(({ id }) => id === cityId) ?? data?.items[0])?.centre;
  useEffect(() => {
    const { position } = phone.get();
    if (centre && (!position || (mayLeave && distanceM(position, centre) > CITY_REACH_M)))
      phone.set({ position: centre });
  }, [centre, mayLeave]);
}
