import { drawStrokes, getControl, loadMedians, openApp, openEntry, pressControl } from '../pageDriver';
import { defineScenes } from './sceneFixtures';

const HEADWORDS = {
  'entry-many-readings': '和',
  'entry-many-strokes': '赢',
  'entry-traditional': '國',
  'entry-rare': '蛂',
  'word-common': '晴朗',
  'word-idiom': '画蛇添足',
  'word-long': '玉不琢，不成器',
  'word-no-meaning': '叠被子',
};

async function scrollToHeading(page, name) {
  await getControl(page, name, 'heading').evaluate((heading) => heading.parentElement.scrollIntoView());
}

defineScenes('entries', async ({ page, capture, strings: { entry, common } }) => {
  await openApp(page);
  for (const [name, headword] of Object.entries(HEADWORDS)) {
    await openEntry(page, headword);
    await capture(name);
    await pressControl(page, common.back);
  }
  await openEntry(page, '凲');
  await getControl(page, entry.reportError).waitFor();
  await scrollToHeading(page, entry.meanings);
  await capture('entry-no-definition');
  await pressControl(page, common.back);

  await openEntry(page, '好');
  await capture('entry-1-overview');
  await scrollToHeading(page, entry.meanings);
  await capture('entry-2-meanings');
  await scrollToHeading(page, entry.words);
  await capture('entry-3-related');
  await scrollToHeading(page, entry.etymology);
  await capture('entry-4-etymology');
  await pressControl(page, new RegExp(common.seeAll('\\d+')));
  await capture('word-list');
});

defineScenes('stroke player and practice', async ({ page, capture, strings: { entry, player, common } }) => {
  await openApp(page);
  await openEntry(page, '鱻');
  await pressControl(page, entry.writeIt);
  await pressControl(page, player.strokeLabel(33, '点'));
  await capture('player-most-strokes');
  for (const name of [common.back, common.back]) await pressControl(page, name);

  await openEntry(page, '好');
  await pressControl(page, entry.writeIt);
  await capture('player-1-idle');
  await pressControl(page, player.strokeLabel(4, '横撇'));
  await capture('player-2-stepping');

  const medians = await loadMedians('好');
  await pressControl(page, player.modes.recall, 'radio');
  await capture('practice-1-recall');
  await pressControl(page, player.modes.trace, 'radio');
  await drawStrokes(page, [medians[0], medians[2], medians[2]]);
  await capture('practice-2-wrong-order');
  await drawStrokes(page, medians.slice(1));
  await capture('practice-3-complete');
});
