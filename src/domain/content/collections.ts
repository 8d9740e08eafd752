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

/** `Map.groupBy`, which Hermes lacks. */
export function groupItems<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
