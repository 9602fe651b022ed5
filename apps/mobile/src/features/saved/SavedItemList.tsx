import { FlashList } from '@shopify/flash-list';
import { getHeadword, removeHeadword, restoreItem, type SavedItem, type SavedList } from '@tiantian/core';
import { type ReactElement, useRef } from 'react';

import type { Toast } from '../../services/createToastStore';
import { useServices } from '../../services/ServicesContext';
import { useSavedLists } from '../../services/useSavedLists';
import { SavedItemRow } from './SavedItemRow';

/** Lets the last row scroll clear of a toast. */
const CONTENT_STYLE = { paddingBottom: 80 };

export function SavedItemList({ list }: { list: SavedList }): ReactElement {
  const { toastStore } = useServices();
  const { changeLists } = useSavedLists();

  /** The removals that the visible toast can undo, newest first. */
  const undoRef = useRef<{ toast: Toast; removals: { item: SavedItem; index: number }[] }>(null);

  function removeItem(item: SavedItem, index: number): void {
    if (!changeLists((lists) => removeHeadword(lists, list.id, getHeadword(item)))) return;
    const earlierRemovals = undoRef.current?.toast === toastStore.getState() ? undoRef.current.removals : [];
    const removals = [{ item, index }, ...earlierRemovals];
    const restoreItems = (lists: SavedList[]): SavedList[] =>
      removals.reduce((current, removal) => restoreItem(current, list.id, removal.item, removal.index), lists);
    const toast: Toast = {
      getMessage: ({ saved }) =>
        removals.length === 1 ? saved.removed(getHeadword(item)) : saved.removedSeveral(removals.length),
      action: { getLabel: ({ saved }) => saved.undo, run: () => changeLists(restoreItems) },
    };
    undoRef.current = { toast, removals };
    toastStore.show(toast);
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
