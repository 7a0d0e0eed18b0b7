import { createHash } from 'node:crypto';

export type Random = () => number;

/** Lehmer's generator: ample for scattering pins and shaking fixes. */
export function seededRandom(seed: number | string): Random {
  const modulus = 2 ** 31 - 1;
  // Texts are hashed, since neighbouring seeds begin alike.
  let state =
    typeof seed === 'number'
      ? seed
      : 1 + (createHash('sha256').update(seed).digest().readUInt32BE() >>> 2);
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
