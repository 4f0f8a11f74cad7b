/** Index of the last item whose `key` is at most `value`, or -1. The items are sorted by that key. */
export function lastIndexUpTo<Key extends string>(
  items: readonly Record<Key, number>[],
  key: Key,
  value: number,
) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle]?.[key] ?? Infinity) <= value) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
