import { groupBy } from '@tiantian/core';

export interface GridSection<Key, Item> {
  /** A stroke count or tone, by which the jump bar addresses the section. */
  key: Key;
  items: Item[];
}

export type GridRow<Key, Item> = { sectionKey: Key } & (
  { type: 'header' } | { type: 'tiles'; startIndex: number; items: Item[] }
);

/** Flattens `sections` into the rows of a virtualised list: a header, then rows of up to `columnCount` tiles. */
export function listGridRows<Key, Item>(
  sections: readonly GridSection<Key, Item>[],
  columnCount: number,
): GridRow<Key, Item>[] {
  return sections.flatMap(({ key: sectionKey, items }) => {
    const rows: GridRow<Key, Item>[] = [{ type: 'header', sectionKey }];
    for (let startIndex = 0; startIndex < items.length; startIndex += columnCount) {
      rows.push({ type: 'tiles', sectionKey, startIndex, items: items.slice(startIndex, startIndex + columnCount) });
    }
    return rows;
  });
}

export function groupIntoSections<Key, Item>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): GridSection<Key, Item>[] {
  return [...groupBy(items, getKey)].map(([key, sectionItems]) => ({ key, items: sectionItems }));
}
