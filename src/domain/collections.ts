export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

/** `Object.keys` for a record whose keys are statically known. */
export function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[]
): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): Item | undefined {
  let minimum = items[0];
  for (const item of items) {
    if (minimum === undefined || getValue(item) < getValue(minimum)) minimum = item;
  }
  return minimum;
}
