export function createRange(length: number, start = 0): number[] {
  return Array.from({ length }, (_, index) => start + index);
}

/** The largest measure among `items`, and at least `lowerBound`. */
export function getMaximum<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
  lowerBound = 0
): number {
  return items.reduce((maximum, item) => Math.max(maximum, measure(item)), lowerBound);
}

export function getSum<Item>(items: readonly Item[], measure: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + measure(item), 0);
}

/** The first item with the highest score. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}
