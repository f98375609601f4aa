export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a seeded Lehmer generator of values in (0, 1). `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item | undefined {
  return items[Math.floor(random() * items.length)];
}
