/** Groups and their items keep the order in which they come. An item with no key is left out. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (let at = 0; at < items.length; at += 1) {
    const item = items[at] as Item;
    const key = getKey(item);
    if (key !== null && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}
