import seedrandom from 'seedrandom';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  const getFraction = seedrandom(seed);
  const getInteger = (exclusiveMax: number) => Math.floor(getFraction() * exclusiveMax);

  /** Returns a key of `weights`, with a probability in proportion to its value. */
  function chooseKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights).flatMap((key) => Array(weights[key]).fill(key));
    return keys[getInteger(keys.length)];
  }

  return { getInteger, chooseKey, chooseItem: <Item>(items: Item[]) => items[getInteger(items.length)] };
}
