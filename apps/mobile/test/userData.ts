import { addHeadwords, createDefaultUserData, getHeadword } from '@tiantian/core';

import { createFakeUserRepo } from './fakes/createFakeUserRepo';

/** Returns a fake UserRepo whose default list shows `headwords` in this order. */
export function createStarredUserRepo(headwords) {
  const { savedLists } = createDefaultUserData(new Date());
  return createFakeUserRepo({ savedLists: addHeadwords(savedLists, savedLists[0].id, headwords, new Date()) });
}

/** Returns the stored headwords by list name. */
export function readStoredLists(userRepo) {
  return Object.fromEntries(userRepo.values.get('savedLists').map(({ name, items }) => [name, items.map(getHeadword)]));
}
