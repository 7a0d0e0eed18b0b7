export type Random = () => number;

/** Lehmer's generator: ample for scattering pins and shaking fixes. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
