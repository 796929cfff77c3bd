/** Returns a Park-Miller generator of values from 0 to 1. `seed` must be a positive integer. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
