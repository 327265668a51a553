export function findIndexes<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean,
): number[] {
  return items
    .map((item, index) => (predicate(item, index) ? index : -1))
    .filter(index => index >= 0);
}

/** Returns the first item with the highest score, or null if none is above 0. */
export function findMaxBy<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | null {
  let bestItem: Item | null = null;
  let bestScore = 0;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
