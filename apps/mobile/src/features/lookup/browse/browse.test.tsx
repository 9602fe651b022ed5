import { beforeEach, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  listPlayedClips,
  listVisibleHeadwords,
  pressControl,
  renderApp,
} from '../../../../test/appDriver';
import { REAL_CONTENT } from '../../../../test/realContent';

let device;

async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(name);
    await advanceTime(100);
  }
}

beforeEach(async () => {
  device = await renderApp(REAL_CONTENT);
});

it('reaches a character without an initial', async () => {
  await pressButtons('Pinyin', 'a', 'ai');
  expect(listVisibleHeadwords()).toContain('爱');
});

it('reaches 船 under the index letter C', async () => {
  await pressButtons('Pinyin');
  await pressControl('Letters A–Z', 'radio');
  await pressButtons('C', 'chuan');
  expect(listVisibleHeadwords()).toContain('船');
});

it('speaks a toned syllable', async () => {
  await pressButtons('Pinyin', 'm', 'mao', 'Listen to mǎo');
  expect(listPlayedClips(device)).toEqual(['mao3.mp3']);
});

it('filters by the first and the second stroke', async () => {
  await pressButtons('Stroke count', '2 strokes');
  await pressControl('First stroke: Left-falling', 'checkbox');
  await pressControl('Second stroke: Dot', 'checkbox');
  expect(listVisibleHeadwords()).toEqual([...'八人入乂']);
});

it('explains a stroke count that no character has', async () => {
  await pressButtons('Stroke count', '47 strokes');
  expect(screen.getByText('No character has 47 strokes')).toBeVisible();
});

it.each([
  ['pinyin', ['Pinyin', 'm', 'mao'], '貓'],
  ['radical', ['Radical', /^囗 /], '國'],
  ['stroke count', ['Stroke count', '2 strokes'], '丂'],
])('adds rare characters to the %s list on request', async (_, buttonNames, rareCharacter) => {
  await pressButtons(...buttonNames);
  expect(listVisibleHeadwords()).not.toContain(rareCharacter);

  await pressControl('Rare', 'switch');
  expect(listVisibleHeadwords()).toContain(rareCharacter);
});

it('offers only the tones that a standard character has', async () => {
  await pressButtons('Pinyin', 'q');
  expect(screen.getByRole('button', { name: / qī$/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: / qi$/ })).toBeNull();
});

it('opens a list without standard characters with the rare ones on', async () => {
  await pressButtons('Stroke count', '48 strokes');
  expect(listVisibleHeadwords()).toEqual(['龘']);
});
