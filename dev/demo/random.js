import seedrandom from 'seedrandom';

/** Returns generators whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const getFraction = seedrandom(String(seed));
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
