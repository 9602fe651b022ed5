import { beforeEach, expect, it, jest } from '@jest/globals';
import { addRecentItem, createUserStore } from '@tiantian/core';

import { createFakeUserRepo } from '../fakes/createFakeUserRepo';
import storedDataV1 from './storedDataV1.json';

const SAVED_LISTS = storedDataV1['tiantian.savedLists.v1'];

let repo;
let onFailure;
let store;

function viewCharacter(charId) {
  return store.update('recentItems', (items) => addRecentItem(items, charId, new Date()));
}

function listStoredCharIds() {
  return repo.values.get('recentItems').map(({ charId }) => charId);
}

beforeEach(() => {
  repo = createFakeUserRepo({ savedLists: SAVED_LISTS });
  onFailure = jest.fn();
  store = createUserStore(repo, onFailure);
});

it('keeps intact lists when the settings are corrupt', async () => {
  repo.corruptSections.add('settings');
  await store.synchronize();
  expect(store.getState()).toMatchObject({ savedLists: SAVED_LISTS, settings: { theme: 'system' }, wasReset: true });
});

it('does not report the same corruption at the next launch', async () => {
  repo.corruptSections.add('settings');
  await store.synchronize();
  const nextStore = createUserStore(repo, onFailure);
  await nextStore.synchronize();
  expect(nextStore.getState().wasReset).toBe(false);
});

it('never overwrites a section that it failed to read', async () => {
  repo.unreadableSections.add('savedLists');
  await store.synchronize();
  store.update('savedLists', (lists) => lists);
  await store.synchronize();
  expect(repo.values.get('savedLists')).toEqual(SAVED_LISTS);
});

it('loads a section whose read succeeds on retry', async () => {
  repo.unreadableSections.add('savedLists');
  await store.synchronize();
  repo.unreadableSections.clear();
  await store.synchronize();
  expect(store.getState().savedLists).toEqual(SAVED_LISTS);
});

it('reports a failed write', async () => {
  await store.synchronize();
  repo.unwritableSections.add('recentItems');
  viewCharacter(1);
  await store.synchronize();
  expect(onFailure).toHaveBeenCalledWith('writeFailed');
});

it('stores a change whose write succeeds on retry', async () => {
  await store.synchronize();
  repo.unwritableSections.add('recentItems');
  viewCharacter(1);
  await store.synchronize();
  repo.unwritableSections.clear();
  await store.synchronize();
  expect(listStoredCharIds()).toEqual([1]);
});

it('loses no update made while a write is in progress', async () => {
  await store.synchronize();
  const { write } = repo;
  jest.spyOn(repo, 'write').mockImplementationOnce(async (section, value) => {
    viewCharacter(2);
    viewCharacter(3);
    await new Promise((resolve) => setTimeout(resolve, 5));
    await write(section, value);
  });
  viewCharacter(1);
  await store.synchronize();
  expect(listStoredCharIds()).toEqual([3, 2, 1]);
});
