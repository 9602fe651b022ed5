import { beforeEach, describe, expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { CorruptDataError, createStorageUserRepo } from '@tiantian/core';

import { createFakeUserRepo } from '../fakes/createFakeUserRepo';
import storedDataV1 from './storedDataV1.json';

const RECENT_ITEMS = storedDataV1['tiantian.recentItems.v1'];

beforeEach(() => AsyncStorage.clear());

describe.each([
  ['fake', createFakeUserRepo, (repo) => repo.corruptSections.add('recentItems')],
  [
    'AsyncStorage',
    () => createStorageUserRepo(AsyncStorage),
    () => AsyncStorage.setItem('tiantian.recentItems.v1', '[{'),
  ],
])('%s UserRepo', (_, createRepo, corruptRecentItems) => {
  it('reads null from a section that was never written', async () => {
    expect(await createRepo().read('settings')).toBeNull();
  });

  it('reads what was written', async () => {
    const repo = createRepo();
    await repo.write('recentItems', RECENT_ITEMS);
    expect(await repo.read('recentItems')).toEqual(RECENT_ITEMS);
  });

  it('throws CorruptDataError for a corrupt section', async () => {
    const repo = createRepo();
    await corruptRecentItems(repo);
    await expect(repo.read('recentItems')).rejects.toThrow(CorruptDataError);
  });

  it('repairs a corrupt section by writing it', async () => {
    const repo = createRepo();
    await corruptRecentItems(repo);
    await repo.write('recentItems', []);
    expect(await repo.read('recentItems')).toEqual([]);
  });
});

describe('stored format', () => {
  it.each(Object.entries(storedDataV1))('reads the released key %s whole', async (key, value) => {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    expect(await createStorageUserRepo(AsyncStorage).read(key.split('.')[1])).toEqual(value);
  });

  it.each([
    ['settings', 'null'],
    ['settings', '{"theme":"pink"}'],
    ['savedLists', '[]'],
    ['recentItems', '[{"charId":99999999,"viewedAt":"2027-01-08T00:00:00.000Z"}]'],
  ])('treats %s with the value %s as corrupt', async (section, json) => {
    await AsyncStorage.setItem(`tiantian.${section}.v1`, json);
    await expect(createStorageUserRepo(AsyncStorage).read(section)).rejects.toThrow(CorruptDataError);
  });

  it('does not report a storage failure as corruption', async () => {
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(createStorageUserRepo(AsyncStorage).read('settings')).rejects.toThrow('disk I/O error');
  });
});
