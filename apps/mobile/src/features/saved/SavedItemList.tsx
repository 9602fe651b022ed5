import { FlashList } from '@shopify/flash-list';
import { getHeadword, removeHeadword, restoreItem, type SavedItem, type SavedList } from '@tiantian/core';
import type { ReactElement } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSavedLists } from '../../services/useSavedLists';
import { SavedItemRow } from './SavedItemRow';

/** Lets the last row scroll clear of a toast. */
const CONTENT_STYLE = { paddingBottom: 80 };

export function SavedItemList({ list }: { list: SavedList }): ReactElement {
  const { toastStore } = useServices();
  const { changeLists } = useSavedLists();

  function removeItem(item: SavedItem, index: number): void {
    const headword = getHeadword(item);
    if (!changeLists((lists) => removeHeadword(lists, list.id, headword))) return;
    toastStore.show({
      getMessage: ({ saved }) => saved.removed(headword),
      action: {
        getLabel: ({ saved }) => saved.undo,
        run: () => changeLists((lists) => restoreItem(lists, list.id, item, index)),
      },
    });
  }

  return (
    <FlashList
      data={list.items}
      keyExtractor={getHeadword}
      renderItem={({ item, index }) => (
        // The key resets the swipe offset and the loaded summary when the list recycles a row.
        <SavedItemRow key={getHeadword(item)} headword={getHeadword(item)} onRemove={() => removeItem(item, index)} />
      )}
      // Otherwise an item added at the front stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
