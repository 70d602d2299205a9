import {v5 as uuidv5} from 'uuid';

// Park–Miller generator.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** Random values and ids that are the same for the same `seed` string. */
export function createRandom(seed) {
  const namespace = uuidv5(seed, uuidv5.URL);
  let state = parseInt(namespace.slice(0, 7), 16) + 1;
  let idCount = 0;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(minimum, maximum) {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  /** Up to `count` distinct items, in random order. */
  function pickItems(items, count) {
    return items
      .map(item => ({item, rank: getFraction()}))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, count)
      .map(({item}) => item);
  }

  return {
    getInteger,
    pickItems,
    pickItem: items => items[getInteger(0, items.length - 1)],
    isBelow: probability => getFraction() < probability,
    createId: () => uuidv5(String(idCount++), namespace),
  };
}
