// Each test completes one kind of homework through the screens, on the built database.
import { beforeEach, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createNamedList,
  enterText,
  listPlayedClips,
  openEntry,
  pressControl,
  renderApp,
  searchFor,
} from './appDriver';
import { REAL_CONTENT, realContentRepo } from './realContent';

let device;

beforeEach(async () => {
  device = await renderApp(REAL_CONTENT);
});

it('看拼音写词语: finds the characters of a word from its pinyin', async () => {
  await searchFor('gū niang');
  await pressControl('姑娘 gū niang');
  await pressControl('娘 niang');
  expect(screen.getByRole('img', { name: '娘' })).toBeVisible();
});

it('词语解释: opens the meaning of a word from a character page', async () => {
  const [{ meaning }] = await realContentRepo.getWords(['晴朗']);
  await openEntry('晴');
  await pressControl('Open the word 晴朗');
  expect(screen.getByLabelText(meaning.text)).toBeVisible();
});

it('近义词和反义词: lists a synonym and an antonym', async () => {
  await openEntry('美丽');
  expect(screen.getByLabelText('Open the word 漂亮')).toBeVisible();
  expect(screen.getByLabelText('Open the word 丑陋')).toBeVisible();
});

it('造句: shows a sentence that uses the word', async () => {
  await openEntry('勇敢');
  expect(screen.getByLabelText(/.*勇敢.*[。！]$/)).toBeVisible();
});

it('成语填空: completes an idiom with gaps', async () => {
  await searchFor('画（ ）点（ ）');
  await pressControl('画龙点睛 huà lóng diǎn jīng');
  expect(screen.getByText('Idiom')).toBeVisible();
});

it('形近字: shows a look-alike with its hint word', async () => {
  await openEntry('晴');
  expect(screen.getByRole('button', { name: '睛 jīng 眼睛' })).toBeVisible();
});

it('听写: dictates a pasted list and scores it', async () => {
  await pressControl('Saved');
  await createNamedList('Week 3');
  await pressControl('Add');
  await enterText(/teacher’s message/, '1. 你好\n2. 桌子');
  for (const name of ['Add 2 items', 'Dictation', 'Start', 'Next', 'Show answers']) await pressControl(name);
  await advanceTime(100);
  await pressControl('Missed: 桌子', 'checkbox');
  await pressControl('Finish marking');

  expect(listPlayedClips(device)).toEqual(['ni2.mp3 hao3.mp3', 'zhuo1_male.mp3 zi5.mp3']);
  expect(screen.getByText('1 of 2 correct')).toBeVisible();
});
