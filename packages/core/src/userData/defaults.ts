import type { UserData } from './schemas';

/** The nil UUID. There is exactly one default list, so its ID needs no generator. */
const DEFAULT_LIST_ID = '00000000-0000-0000-0000-000000000000';

export function createDefaultUserData(now: Date): UserData {
  return {
    savedLists: [{ id: DEFAULT_LIST_ID, name: 'Starred', createdAt: now.toISOString(), isDefault: true, items: [] }],
    recentItems: [],
    settings: {
      theme: 'system',
      language: 'system',
      charSize: 'normal',
      animSpeed: 'normal',
      autoplayAudio: false,
      showDefinitionPinyin: true,
    },
  };
}
