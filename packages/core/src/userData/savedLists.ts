import { countCodePoints, getCharId } from '../text/han';
import { cleanListName } from './listNames';
import type { SavedItem, SavedList } from './schemas';

/** Together these limits keep the stored lists below Android's 2 MB limit for one AsyncStorage value. */
export const MAX_NAMED_LISTS = 200;
export const MAX_SAVED_ITEMS = 10_000;

export type SavedLimitError = 'tooManyLists' | 'tooManyItems';

/** Returns the character or word that `item` refers to. A headword of one code point is a character. */
export function getHeadword(item: SavedItem): string {
  return 'word' in item ? item.word : String.fromCodePoint(item.charId);
}

export function isSingleCharacter(headword: string): boolean {
  return countCodePoints(headword) === 1;
}

export function getDefaultList(lists: readonly SavedList[]): SavedList {
  const defaultList = lists.find((list) => list.isDefault);
  if (!defaultList) throw new Error('lists has no element with isDefault set');
  return defaultList;
}

export function hasHeadword(list: SavedList, headword: string): boolean {
  return list.items.some((item) => getHeadword(item) === headword);
}

export function findSavedLimitError(lists: readonly SavedList[]): SavedLimitError | null {
  if (lists.filter((list) => !list.isDefault).length > MAX_NAMED_LISTS) return 'tooManyLists';
  return lists.reduce((count, list) => count + list.items.length, 0) > MAX_SAVED_ITEMS ? 'tooManyItems' : null;
}

function updateList(lists: readonly SavedList[], listId: string, update: (list: SavedList) => SavedList): SavedList[] {
  return lists.map((list) => (list.id === listId ? update(list) : list));
}

/** `name` must have passed `findListNameError`. */
export function createList(lists: readonly SavedList[], listId: string, name: string, now: Date): SavedList[] {
  return [
    ...lists,
    { id: listId, name: cleanListName(name), createdAt: now.toISOString(), isDefault: false, items: [] },
  ];
}

/** `name` must have passed `findListNameError`. Has no effect on the default list. */
export function renameList(lists: readonly SavedList[], listId: string, name: string): SavedList[] {
  return updateList(lists, listId, (list) => (list.isDefault ? list : { ...list, name: cleanListName(name) }));
}

/** Has no effect on the default list. */
export function deleteList(lists: readonly SavedList[], listId: string): SavedList[] {
  return lists.filter((list) => list.isDefault || list.id !== listId);
}

/** Puts the `headwords` that the list lacks at its front, in the given order. */
export function addHeadwords(
  lists: readonly SavedList[],
  listId: string,
  headwords: readonly string[],
  now: Date,
): SavedList[] {
  const addedAt = now.toISOString();
  return updateList(lists, listId, (list) => {
    const existingHeadwords = new Set(list.items.map(getHeadword));
    const newItems = [...new Set(headwords)]
      .filter((headword) => !existingHeadwords.has(headword))
      .map((headword) =>
        isSingleCharacter(headword) ? { charId: getCharId(headword), addedAt } : { word: headword, addedAt },
      );
    return { ...list, items: [...newItems, ...list.items] };
  });
}

export function removeHeadword(lists: readonly SavedList[], listId: string, headword: string): SavedList[] {
  return updateList(lists, listId, (list) => ({
    ...list,
    items: list.items.filter((item) => getHeadword(item) !== headword),
  }));
}

/** Undoes a removal by inserting `item` at its former `index`, unless it has been added again since. */
export function restoreItem(lists: readonly SavedList[], listId: string, item: SavedItem, index: number): SavedList[] {
  return updateList(lists, listId, (list) =>
    hasHeadword(list, getHeadword(item))
      ? list
      : { ...list, items: [...list.items.slice(0, index), item, ...list.items.slice(index)] },
  );
}

export function toggleHeadword(lists: readonly SavedList[], listId: string, headword: string, now: Date): SavedList[] {
  const isPresent = lists.some((list) => list.id === listId && hasHeadword(list, headword));
  return isPresent ? removeHeadword(lists, listId, headword) : addHeadwords(lists, listId, [headword], now);
}
