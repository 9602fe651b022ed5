import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { listVisibleHeadwords, openEntry, pressControl, renderApp, searchFor } from '../test/appDriver';
import { createFakeContentRepo } from '../test/fakes/createFakeContentRepo';
import { createFakeUserRepo } from '../test/fakes/createFakeUserRepo';

function createOpenerThatFailsOnce() {
  return jest.fn(async () => createFakeContentRepo()).mockRejectedValueOnce(new Error('ENOSPC'));
}

it('says so when the content cannot be loaded', async () => {
  await renderApp({ openContentRepo: createOpenerThatFailsOnce() });
  expect(screen.getByText('Content could not be loaded')).toBeVisible();
});

it('loads the content on Retry', async () => {
  await renderApp({ openContentRepo: createOpenerThatFailsOnce() });
  await pressControl('Retry');
  await searchFor('shui3');
  expect(listVisibleHeadwords()).toEqual(['水']);
});

it('shows one notice for several corrupt sections', async () => {
  const userRepo = createFakeUserRepo();
  userRepo.corruptSections.add('settings').add('recentItems');
  await renderApp({ userRepo });
  expect(screen.getAllByText('Some data was reset')).toHaveLength(1);

  await pressControl('OK');
  expect(screen.queryByText('Some data was reset')).toBeNull();
});

it('tells the user about a failed write', async () => {
  const { userRepo } = await renderApp();
  userRepo.unwritableSections.add('savedLists');
  await openEntry('山');
  await pressControl('Star', 'switch');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
});

it('is in Chinese on a Chinese-language device', async () => {
  await renderApp({ languageCode: 'zh' });
  expect(screen.getByText('今天想认识哪个字？')).toBeVisible();
});

it('recovers from an error during rendering', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ openContentRepo: async () => ({ ...createFakeContentRepo(), getCharacter: async () => ({}) }) });
  await openEntry('山');
  await pressControl('Retry');
  consoleError.mockRestore();
  expect(screen.getByLabelText('Search')).toBeVisible();
});
