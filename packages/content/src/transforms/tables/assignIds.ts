/** Numbers `items` from 1, by object identity. */
export function assignIds<Item extends object>(items: readonly Item[]): Map<Item, number> {
  return new Map(items.map((item, index) => [item, index + 1]));
}
