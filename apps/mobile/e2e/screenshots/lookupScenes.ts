import { getCharId, MAX_QUERY_LENGTH } from '@tiantian/core';

import { drawStrokes, loadMedians, openApp, pressControl, searchFor } from '../pageDriver';
import { defineScenes, storeSection } from './sceneFixtures';

const SEARCH_INPUTS = {
  pinyin: 'qing2',
  words: '画?点?',
  unfinished: 'zh',
  'no-match': 'xyz',
  'too-long': '水'.repeat(MAX_QUERY_LENGTH + 1),
};

defineScenes('home and search', async ({ page, capture }) => {
  await storeSection(
    page,
    'recentItems',
    [...'好河晴鹅莲蜻'].map((char) => ({ charId: getCharId(char), viewedAt: new Date() })),
  );
  await openApp(page);
  await capture('home');
  for (const [name, input] of Object.entries(SEARCH_INPUTS)) {
    await searchFor(page, input);
    await capture(`search-${name}`);
  }
});

defineScenes('pinyin and radical lookup', async ({ page, capture, strings: { home, browse, common } }) => {
  await openApp(page);
  await pressControl(page, home.modes.pinyin.title);
  await capture('pinyin-1-initials');
  await pressControl(page, browse.byLetter, 'radio');
  await capture('pinyin-2-letters');
  await pressControl(page, 'Q');
  await capture('pinyin-3-syllables');
  await pressControl(page, 'qian');
  await capture('pinyin-4-characters');
  for (let count = 0; count < 3; count += 1) await pressControl(page, common.back);

  await pressControl(page, home.modes.radical.title);
  await pressControl(page, common.strokeCount(3), 'radio');
  await capture('radical-1-picker');
  await pressControl(page, /^艹 /);
  await pressControl(page, browse.extraStrokes(5), 'radio');
  await capture('radical-2-characters');
  await page
    .getByRole('switch', { name: browse.rareCharacters })
    .and(page.locator(`:right-of(:text-is("${browse.extraStrokes(5)}"), 300)`))
    .first()
    .click();
  await capture('radical-3-rare');
});

defineScenes(
  'stroke count and handwriting lookup',
  async ({ page, capture, strings: { home, browse, common, handwriting } }) => {
    await openApp(page);
    await pressControl(page, home.modes.strokeCount.title);
    await capture('strokes-1-picker');
    await pressControl(page, common.strokeCount(9));
    await pressControl(page, `${browse.firstStroke}: ${common.strokeClasses[1]}`, 'checkbox');
    await capture('strokes-2-filtered');
    await pressControl(page, common.strokeCount(48), 'radio');
    await capture('strokes-3-no-match');
    await pressControl(page, common.strokeCount(47), 'radio');
    await capture('strokes-4-unused');
    for (const name of [common.back, common.back, handwriting.title]) await pressControl(page, name);

    await capture('handwriting-1-empty');
    await drawStrokes(page, await loadMedians('晴'));
    await capture('handwriting-2-candidates');
  },
);
