interface Entry<Item> {
  item: Item;
  key: string;
}

function compareEntries<Item>(left: Entry<Item>, right: Entry<Item>): number {
  return left.key < right.key ? -1 : Number(left.key > right.key);
}

function findInsertionIndex<Item>(entries: Entry<Item>[], key: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (key < (entries[middle]?.key ?? '')) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Returns a function that sorts immutable items by `getKey`. It remembers its last
 * result, so after one change it inserts one item and does not sort the list again.
 */
export function createIncrementalSort<Item>(
  getKey: (item: Item) => string,
): (items: readonly Item[]) => Item[] {
  let previousItems: readonly Item[] = [];
  let entries: Entry<Item>[] = [];

  return items => {
    // Most items keep their index, which keeps both sets small.
    const newItems = new Set(
      items.filter((item, index) => item !== previousItems[index]),
    );
    const removedItems = new Set(
      previousItems.filter(
        (item, index) => item !== items[index] && !newItems.delete(item),
      ),
    );
    previousItems = items;
    entries = entries.filter(({item}) => !removedItems.has(item));
    const newEntries = Array.from(newItems, item => ({
      item,
      key: getKey(item),
    }));
    if (newEntries.length > entries.length) {
      entries = entries.concat(newEntries).sort(compareEntries);
    } else {
      for (const entry of newEntries) {
        entries.splice(findInsertionIndex(entries, entry.key), 0, entry);
      }
    }
    return entries.map(({item}) => item);
  };
}
