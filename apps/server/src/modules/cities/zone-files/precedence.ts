import { subtract, type Ground } from './ground';

export interface RuledGround {
  ground: Ground;
  allowsParking: boolean;
}

/** Parking is allowed in `service`, except in `banned`. */
export interface Layers {
  service: Ground;
  banned: Ground;
}

/** Turns zones of which the earliest decides into layers in which a ban always wins. */
export function flattenPrecedence(zones: RuledGround[]): Layers {
  // A ban after the last permission forbids only ground that is outside the service area anyway.
  const lastPermission = zones.findLastIndex((zone) => zone.allowsParking);
  return flatten(zones.slice(0, lastPermission + 1));
}

/** Halving the list clips each ring a logarithmic number of times, however the rules alternate. */
function flatten(zones: RuledGround[]): Layers {
  if (zones.length <= 1) {
    return {
      service: zones.flatMap((zone) => (zone.allowsParking ? zone.ground : [])),
      banned: zones.flatMap((zone) => (zone.allowsParking ? [] : zone.ground)),
    };
  }
  const middle = zones.length >> 1;
  const earlier = flatten(zones.slice(0, middle));
  const later = flatten(zones.slice(middle));
  return {
    service: earlier.service.concat(later.service),
    banned: earlier.banned.concat(subtract(later.banned, earlier.service)),
  };
}
