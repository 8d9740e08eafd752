/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns a copy in random order. Items with a greater weight tend to come first. */
export function shuffleItems<Item>(
  items: Item[],
  getRandom: RandomSource,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  return items
    .map((item) => ({ item, priority: getWeight(item) * getRandom() }))
    .sort((left, right) => right.priority - left.priority)
    .map(({ item }) => item);
}
