import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { MAX_QUERY_LENGTH } from '@tiantian/core';

import { advanceTime, listVisibleHeadwords, pressControl, renderApp, searchFor } from '../../../../test/appDriver';
import { createFakeContentRepo } from '../../../../test/fakes/createFakeContentRepo';
import { REAL_CONTENT } from '../../../../test/realContent';

it('says that invalid pinyin has no match', async () => {
  await renderApp();
  await searchFor('xyz');
  expect(screen.getByText('No matching character')).toBeVisible();
});

it('searches for a completion that is pressed', async () => {
  await renderApp();
  await searchFor('sh');
  await pressControl('shui');
  expect(listVisibleHeadwords()).toEqual(['水']);
});

it('lists a typed word before its characters', async () => {
  await renderApp();
  await searchFor('火山');
  expect(listVisibleHeadwords()).toEqual(['火山', '火', '山']);
});

it.each([
  ['画？点？', '画龙点睛'],
  ['为什么？', '为什么'],
  ['今天下雨吗？', '今'],
])('starts the results for %s with %s', async (input, expectedHeadword) => {
  await renderApp(REAL_CONTENT);
  await searchFor(input);
  expect(listVisibleHeadwords()[0]).toBe(expectedHeadword);
});

it('asks to refine a search with over 200 results', async () => {
  await renderApp(REAL_CONTENT);
  await searchFor('yi');
  expect(screen.getByText(/Refine your search/)).toBeOnTheScreen();
});

it('refuses a text past the length limit', async () => {
  await renderApp();
  await searchFor('水'.repeat(MAX_QUERY_LENGTH + 1));
  expect(screen.getByText(/too long/)).toBeVisible();
});

it('never replaces newer results with a stale response', async () => {
  const repo = createFakeContentRepo();
  async function searchPinyin(pinyinPlain, ...otherArguments) {
    await new Promise((resolve) => setTimeout(resolve, pinyinPlain === 'shi' ? 200 : 50));
    return repo.searchPinyin(pinyinPlain, ...otherArguments);
  }
  await renderApp({ openContentRepo: async () => ({ ...repo, searchPinyin }) });
  await searchFor('shi');
  await searchFor('shan');
  await advanceTime(300);
  expect(listVisibleHeadwords()).toEqual(['山']);
});
