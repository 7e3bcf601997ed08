/** Puts the items in `orderedIds` first, as the server does; the rest keep their order. */
export function sortByIds<Item extends { id: string }>(
  items: Item[],
  orderedIds: string[],
): Item[] {
  const listedItems = orderedIds.flatMap((id) => items.filter((item) => item.id === id));
  return [...listedItems, ...items.filter((item) => !orderedIds.includes(item.id))];
}

/** Returns a copy with the item at `fromIndex` moved to `toIndex`, clamped to the array. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(Math.max(0, toIndex), 0, ...result.splice(fromIndex, 1));
  return result;
}
