import { SECTION_SCHEMAS, type UserData, type UserDataSection } from './schemas';

/** The stored value was read but is not valid. Any other error from `read` leaves the stored value's state unknown. */
export class CorruptDataError extends Error {
  constructor(section: UserDataSection, options?: ErrorOptions) {
    super(`Stored section "${section}" is not valid JSON or does not match its schema`, options);
    this.name = 'CorruptDataError';
  }
}

export interface UserRepo {
  /** Resolves to null if `section` has never been written. */
  read<Section extends UserDataSection>(section: Section): Promise<UserData[Section] | null>;
  write<Section extends UserDataSection>(section: Section, value: UserData[Section]): Promise<void>;
}

/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

function getStorageKey(section: UserDataSection): string {
  return `tiantian.${section}.v1`;
}

export function createStorageUserRepo(storage: KeyValueStorage): UserRepo {
  return {
    async read(section) {
      const json = await storage.getItem(getStorageKey(section));
      if (json === null) return null;
      try {
        return SECTION_SCHEMAS[section].parse(JSON.parse(json));
      } catch (cause) {
        throw new CorruptDataError(section, { cause });
      }
    },
    write: (section, value) => storage.setItem(getStorageKey(section), JSON.stringify(value)),
  };
}
