import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_SAVED_ITEMS } from '@tiantian/core';

import {
  advanceTime,
  createNamedList,
  enterText,
  flushUpdates,
  listVisibleHeadwords,
  openEntry,
  pressControl,
  renderApp,
} from '../../../test/appDriver';
import { createFakeContentRepo } from '../../../test/fakes/createFakeContentRepo';
import { createStarredUserRepo, readStoredLists } from '../../../test/userData';

async function openSaved(userRepo = createStarredUserRepo(['山', '水', '河水'])) {
  await renderApp({ userRepo });
  await pressControl('Saved');
  return userRepo;
}

it('restores a removed item at its position on Undo', async () => {
  const userRepo = await openSaved();
  await pressControl('Remove 水');
  await pressControl('Undo');
  expect(readStoredLists(userRepo).Starred).toEqual(['山', '水', '河水']);
});

it('undoes consecutive removals together', async () => {
  const userRepo = await openSaved();
  await pressControl('Remove 山');
  await pressControl('Remove 河水');
  await pressControl('Undo');
  expect(readStoredLists(userRepo).Starred).toEqual(['山', '水', '河水']);
});

it('offers Undo for 5 seconds', async () => {
  await openSaved();
  await pressControl('Remove 水');
  await advanceTime(4999);
  expect(screen.getByText('Undo')).toBeVisible();
  await advanceTime(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('removes an item through its accessibility action', async () => {
  const userRepo = await openSaved();
  fireEvent(screen.getByLabelText('水 shuǐ'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  await flushUpdates();
  expect(readStoredLists(userRepo).Starred).toEqual(['山', '河水']);
});

it('offers neither renaming nor deleting for the default list', async () => {
  await openSaved();
  expect(screen.queryByLabelText(/^(Rename|Delete) list$/)).toBeNull();
});

it('renames a list to its own name in another case', async () => {
  const userRepo = await openSaved();
  await createNamedList('week 3');
  await pressControl('Rename list');
  await enterText('List name', ' Week 3 ');
  await pressControl('Save');
  expect(Object.keys(readStoredLists(userRepo))).toEqual(['Starred', 'Week 3']);
});

it.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(31), 'Use at most 30 characters.'],
  ['我的收藏', 'This name is already in use.'],
])('shows the error for the name %j inside the dialog', async (name, expectedMessage) => {
  await openSaved();
  await createNamedList(name);
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('refuses an item past the limit', async () => {
  const headwords = Array.from({ length: MAX_SAVED_ITEMS }, (_, index) => String.fromCodePoint(0x20000 + index));
  await renderApp({ userRepo: createStarredUserRepo(headwords) });
  await openEntry('山');
  await pressControl('Star', 'switch');
  expect(screen.getByText(/You can keep 10000 items/)).toBeVisible();
});

it('keeps showing a word that the dictionary no longer has', async () => {
  await openSaved(createStarredUserRepo(['旧词']));
  expect(screen.getByText('旧词')).toBeOnTheScreen();
});

it('keeps showing a character that the dictionary no longer has', async () => {
  await openSaved(createStarredUserRepo(['旧']));
  expect(screen.getByText('旧')).toBeOnTheScreen();
});

it('needs no separate query for the outlines of a row', async () => {
  const repo = createFakeContentRepo();
  jest.spyOn(repo, 'getOutlines');
  await renderApp({ userRepo: createStarredUserRepo(['山']), openContentRepo: async () => repo });
  repo.getOutlines.mockClear();
  await pressControl('Saved');
  expect(repo.getOutlines).not.toHaveBeenCalled();
});

it('shows the lists once a failed read is retried', async () => {
  const userRepo = createStarredUserRepo(['山']);
  userRepo.unreadableSections.add('savedLists');
  await openSaved(userRepo);
  userRepo.unreadableSections.clear();
  await pressControl('Retry');
  expect(listVisibleHeadwords()).toEqual(['山']);
});
