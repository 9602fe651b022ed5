import { findSavedLimitError, type SavedLimitError, type SavedList } from '@tiantian/core';

import type { Strings } from '../locales/en';
import { useServices, useUserState } from './ServicesContext';

export type ListChangeError = SavedLimitError | 'readFailed';

type ListChange = (lists: SavedList[]) => SavedList[];

interface SavedLists {
  lists: SavedList[];
  /** Applies `change`, or returns why it was refused. For dialogs, which show the error themselves. */
  tryChangeLists: (change: ListChange) => ListChangeError | null;
  /** Applies `change` and returns true, or shows why it was refused in a toast. */
  changeLists: (change: ListChange) => boolean;
}

export function getListChangeMessage(strings: Strings, error: ListChangeError): string {
  return error === 'readFailed' ? strings.notices.readFailed : strings.saved.limitErrors[error];
}

export function getListName(strings: Strings, list: SavedList): string {
  return list.isDefault ? strings.saved.defaultListName : list.name;
}

export function useSavedLists(): SavedLists {
  const { userStore, toastStore } = useServices();
  const lists = useUserState((state) => state.savedLists);

  function tryChangeLists(change: ListChange): ListChangeError | null {
    // Reads the store, not `lists`, so that a second tap before the next render sees the first tap's result.
    const changedLists = change(userStore.getState().savedLists);
    const limitError = findSavedLimitError(changedLists);
    if (limitError) return limitError;
    return userStore.update('savedLists', () => changedLists) ? null : 'readFailed';
  }

  function changeLists(change: ListChange): boolean {
    const error = tryChangeLists(change);
    // The store reports a failed read itself, with a Retry action.
    if (error && error !== 'readFailed')
      toastStore.show({ getMessage: (strings) => getListChangeMessage(strings, error) });
    return error === null;
  }

  return { lists, tryChangeLists, changeLists };
}
