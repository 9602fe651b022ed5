import { createStore, type ReadableStore } from '../state/createStore';
import { createDefaultUserData } from './defaults';
import type { UserData, UserDataSection } from './schemas';
import { CorruptDataError, type UserRepo } from './UserRepo';

export type StorageFailure = 'readFailed' | 'writeFailed';

export interface UserState extends UserData {
  isLoaded: boolean;
  /** Sections that show defaults because they have not been read. They are never written. */
  unreadSections: UserDataSection[];
  /** Whether corrupt data was reset and the user has not yet acknowledged the notice. */
  wasReset: boolean;
}

export interface UserStore extends ReadableStore<UserState> {
  /** Reads every unread section and writes every unsaved one. Call it at startup and to retry after a failure. */
  synchronize: () => Promise<void>;
  /** Applies `change` at once and stores the result. Returns false, changing nothing, if `section` is unread. */
  update: <Section extends UserDataSection>(
    section: Section,
    change: (value: UserData[Section]) => UserData[Section],
  ) => boolean;
  acknowledgeReset: () => void;
}

export function createUserStore(repo: UserRepo, onFailure: (failure: StorageFailure) => void): UserStore {
  const { getState, setState, subscribe } = createStore<UserState>({
    ...createDefaultUserData(new Date()),
    isLoaded: false,
    unreadSections: ['savedLists', 'recentItems', 'settings'],
    wasReset: false,
  });
  const unsavedSections = new Set<UserDataSection>();
  let storageQueue = Promise.resolve();

  function mergeState(changes: Partial<UserState>): void {
    setState({ ...getState(), ...changes });
  }

  /** Runs storage operations one at a time, so that an older value never overwrites a newer one. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    storageQueue = storageQueue.then(operation);
    return storageQueue;
  }

  async function readSection(section: UserDataSection): Promise<void> {
    try {
      const value = await repo.read(section);
      if (value !== null) mergeState({ [section]: value });
    } catch (error) {
      if (!(error instanceof CorruptDataError)) return;
      unsavedSections.add(section);
      mergeState({ wasReset: true });
    }
    mergeState({ unreadSections: getState().unreadSections.filter((other) => other !== section) });
  }

  async function readUnreadSections(): Promise<void> {
    await Promise.all(getState().unreadSections.map(readSection));
    mergeState({ isLoaded: true });
    if (getState().unreadSections.length > 0) onFailure('readFailed');
  }

  async function writeUnsavedSections(): Promise<void> {
    for (const section of [...unsavedSections]) {
      unsavedSections.delete(section);
      try {
        await repo.write(section, getState()[section]);
      } catch {
        unsavedSections.add(section);
        onFailure('writeFailed');
      }
    }
  }

  return {
    getState,
    subscribe,
    async synchronize() {
      await enqueueOperation(readUnreadSections);
      await enqueueOperation(writeUnsavedSections);
    },
    update(section, change) {
      if (getState().unreadSections.includes(section)) {
        onFailure('readFailed');
        return false;
      }
      mergeState({ [section]: change(getState()[section]) });
      unsavedSections.add(section);
      void enqueueOperation(writeUnsavedSections);
      return true;
    },
    acknowledgeReset: () => mergeState({ wasReset: false }),
  };
}
