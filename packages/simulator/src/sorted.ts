/** Index of the last item whose key is at most `value`, or -1. The items are sorted by that key. */
export function lastIndexUpTo<Item>(
  items: ArrayLike<Item>,
  keyOf: (item: Item) => number,
  value: number,
) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyOf(items[middle] as Item) <= value) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
