/** The item at `index`, which wraps around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`no item at index ${index} of ${items.length} items`);
  return item;
}

/** Maps the values of `record` one after another, so that the ids they are given sort in its order. */
export async function mapValuesInOrder<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const results = {} as Record<Key, Result>;
  for (const key of Object.keys(record) as Key[]) results[key] = await mapValue(record[key], key);
  return results;
}
