import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { advanceTime, listPlayedClips, pressControl, renderApp } from '../../../test/appDriver';
import { CHARACTER_WITH_MISSING_CLIP } from '../../../test/fakes/fakeCharacters';
import { REAL_CONTENT } from '../../../test/realContent';
import { createStarredUserRepo, readStoredLists } from '../../../test/userData';

async function startDictation(headwords, overrides = {}) {
  const device = await renderApp({ userRepo: createStarredUserRepo(headwords), ...overrides });
  await pressControl('Saved');
  await pressControl('Dictation');
  await pressControl('Start');
  return device;
}

async function finishWithMissedWord() {
  const device = await startDictation(['山', '河水']);
  await pressControl('Next');
  await pressControl('Show answers');
  await pressControl('Missed: 河水', 'checkbox');
  await pressControl('Finish marking');
  return device;
}

it('speaks a character twice with its hint word, in one voice', async () => {
  const device = await startDictation(['晴'], REAL_CONTENT);
  await advanceTime(7000);
  const phrases = ['qing2_male.mp3', 'qing2_male.mp3 tian1_male.mp3 de5.mp3 qing2_male.mp3'];
  expect(listPlayedClips(device)).toEqual([...phrases, ...phrases]);
});

it('hides the answer while dictating', async () => {
  await startDictation(['河水']);
  expect(screen.queryByText(/河|hé/)).toBeNull();
});

it('dictates in another order when shuffled', async () => {
  const device = await renderApp({ userRepo: createStarredUserRepo(['山', '水']) });
  await pressControl('Saved');
  await pressControl('Dictation');
  await pressControl('Shuffle', 'checkbox');
  // Decreasing sort keys reverse the items.
  let sortKey = 1;
  const random = jest.spyOn(Math, 'random').mockImplementation(() => (sortKey /= 2));
  await pressControl('Start');
  random.mockRestore();
  expect(listPlayedClips(device)).toEqual(['shui3.mp3']);
});

it('moves on after the writing time', async () => {
  await startDictation(['山', '水']);
  await pressControl('Fast', 'radio');
  await advanceTime(5500);
  expect(screen.getByText('2 / 2')).toBeVisible();
});

it('speaks nothing while paused', async () => {
  const device = await startDictation(['山']);
  await pressControl('Pause');
  await advanceTime(3000);
  expect(listPlayedClips(device)).toEqual(['shan1.mp3']);
});

it('pauses while asking whether to stop', async () => {
  await startDictation(['山']);
  await pressControl('Back');
  await pressControl('Cancel');
  expect(screen.getByText('Paused')).toBeVisible();
});

it('starts the item again on Repeat', async () => {
  const device = await startDictation(['山']);
  await pressControl('Repeat');
  expect(listPlayedClips(device)).toEqual(['shan1.mp3', 'shan1.mp3']);
});

it('pauses at an item that fails to play', async () => {
  await startDictation([CHARACTER_WITH_MISSING_CLIP, '山']);
  expect(screen.getByText('Paused')).toBeVisible();
});

it('shows the mute hint instead of starting', async () => {
  const device = await startDictation(['山'], { muteDetector: { isMuted: async () => true } });
  expect(screen.getByText(/device is muted/)).toBeVisible();
  expect(listPlayedClips(device)).toEqual([]);
});

it('retries only the missed items', async () => {
  await finishWithMissedWord();
  await pressControl('Retry the missed ones');
  expect(screen.getByText('1 / 1')).toBeVisible();
});

it('saves the missed items as a list', async () => {
  const { userRepo } = await finishWithMissedWord();
  await pressControl('Save them as a list');
  await pressControl('Create');
  expect(readStoredLists(userRepo)['To practise']).toEqual(['河水']);
});
