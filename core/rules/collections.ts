/** Equivalent to `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(
  items: readonly Item[],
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

export function indexBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  return new Map(items.map((item) => [getKey(item), item]));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function countWhere<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length;
}

/** Returns a Fisher-Yates shuffled copy. `random` must return values in [0, 1). */
export function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    const item = shuffled[index] as Item;
    shuffled[index] = shuffled[otherIndex] as Item;
    shuffled[otherIndex] = item;
  }
  return shuffled;
}
