export interface Random {
  /** Both bounds are included. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same positive `seed` always gives the same values. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
