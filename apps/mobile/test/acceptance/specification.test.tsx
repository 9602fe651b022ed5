// The specification's acceptance checks 1 to 11, on the built database. Check 12 is e2e/acceptance.spec.ts.
import { expect, it } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { getCharId } from '@tiantian/core';
import { processColor } from 'react-native';

import { DARK_PALETTE } from '../../src/theme/palettes';
import {
  advanceTime,
  createNamedList,
  listPlayedClips,
  listVisibleHeadwords,
  openEntry,
  pressControl,
  renderApp,
  searchFor,
} from '../appDriver';
import { realContentRepo, REAL_CONTENT } from '../realContent';

function countDrawnStrokes() {
  return screen.queryAllByTestId('drawn-stroke').length;
}

it('1. Offline use', async () => {
  await renderApp(REAL_CONTENT);
  await searchFor('shui3');
  await pressControl('水 shuǐ');

  const [definition] = (await realContentRepo.getCharacter(getCharId('水'))).readings[0].definitions;
  expect(screen.getByRole('heading', { name: 'shuǐ' })).toBeVisible();
  expect(screen.getByLabelText(/^Radical: 水/)).toBeVisible();
  expect(screen.getByLabelText('Total: 4 strokes')).toBeVisible();
  expect(screen.getByLabelText(definition.text)).toBeVisible();
});

it('2. Empty start', async () => {
  await renderApp(REAL_CONTENT);
  expect(screen.queryByText('Recent')).toBeNull();

  await pressControl('Saved');
  expect(screen.getByText('Star a character to keep it here.')).toBeVisible();
  expect(listVisibleHeadwords()).toEqual([]);
});

it('3. Radical lookup', async () => {
  await renderApp(REAL_CONTENT);
  await pressControl('Radical');
  await pressControl('3 strokes', 'radio');
  await pressControl('氵 三点水');
  await advanceTime(200);

  const texts = screen.getAllByText(/^(河|\d+ extra strokes?)$/).map((element) => element.props.children);
  expect(texts[texts.indexOf('河') - 1]).toBe('5 extra strokes');
});

it('4. Stroke count lookup', async () => {
  await renderApp(REAL_CONTENT);
  await pressControl('Stroke count');
  await pressControl('2 strokes');

  const headwords = listVisibleHeadwords();
  const characters = await Promise.all(headwords.map((char) => realContentRepo.getCharacter(getCharId(char))));
  expect(headwords).toEqual(expect.arrayContaining(['人', '十']));
  expect(new Set(characters.map((character) => character.strokeCount))).toEqual(new Set([2]));
});

it('5. Step-through', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('木');
  await pressControl('Write it');

  for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressControl('Next stroke');
  expect(screen.getByText('stroke 3 / 4')).toBeVisible();
  expect(countDrawnStrokes()).toBe(3);

  await pressControl('Previous stroke');
  expect(screen.getByText('stroke 2 / 4')).toBeVisible();
});

it('6. Continuous play', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('大');
  await pressControl('Write it');
  await pressControl('Play');

  const strokeCounts = [];
  for (const durationMs of [950, 50, 950, 50]) {
    await advanceTime(durationMs);
    strokeCounts.push(countDrawnStrokes());
  }
  expect(strokeCounts).toEqual([1, 2, 2, 3]);

  await advanceTime(700);
  expect(screen.queryByRole('button', { name: /^(Play|Pause)$/ })).toBeNull();
  expect(screen.getAllByRole('button', { name: 'Restart' })).toHaveLength(2);
});

it('7. Polyphonic character', async () => {
  const device = await renderApp(REAL_CONTENT);
  await openEntry('好');
  await pressControl('Listen to hǎo');
  await pressControl('Listen to hào');
  expect(listPlayedClips(device)).toEqual(['hao3.mp3', 'hao4.mp3']);

  for (const { pinyin, definitions } of (await realContentRepo.getCharacter(getCharId('好'))).readings) {
    const sentences = screen
      .getAllByTestId(`reading-${pinyin}`)
      .flatMap((slice) => within(slice).queryAllByLabelText(/。$/));
    expect(sentences.map(({ props }) => props['aria-label'])).toEqual(definitions.map(({ text }) => text));
  }
});

it('8. Saved lists', async () => {
  await renderApp(REAL_CONTENT);
  await openEntry('山');
  await pressControl('Star', 'switch');
  await pressControl('Add to a list');
  await createNamedList('Week 3');
  await pressControl('Done');
  await pressControl('Back');
  await pressControl('Saved');
  expect(listVisibleHeadwords()).toEqual(['山']);

  await pressControl('Week 3 · 1', 'radio');
  expect(listVisibleHeadwords()).toEqual(['山']);

  await pressControl('Delete list');
  expect(screen.getByText('Delete “Week 3”?')).toBeVisible();

  await pressControl('Delete');
  expect(screen.queryByText(/Week 3/)).toBeNull();
  expect(screen.getByRole('radio', { name: 'Starred · 1' })).toBeChecked();
  expect(listVisibleHeadwords()).toEqual(['山']);
});

it('9. Duplicate name', async () => {
  await renderApp(REAL_CONTENT);
  await pressControl('Saved');
  await createNamedList('Week 3');
  await createNamedList('week 3');
  expect(screen.getByText('This name is already in use.')).toBeVisible();
});

it('10. Dark mode', async () => {
  await renderApp(REAL_CONTENT);
  await pressControl('Settings');
  await pressControl('Dark', 'radio');
  await pressControl('Lookup');
  await openEntry('木');
  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: DARK_PALETTE.background });

  await pressControl('Write it');
  await pressControl('Next stroke');
  expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor: DARK_PALETTE.background });
  expect(screen.getAllByTestId('grid-lines')[0].props.stroke.payload).toBe(processColor(DARK_PALETTE.gridLine));
  expect(screen.getByTestId('stroke-outline').props.fill.payload).toBe(processColor(DARK_PALETTE.strokePending));
  expect(screen.getByTestId('drawn-stroke').props.stroke.payload).toBe(processColor(DARK_PALETTE.strokeActive));
});

it('11. Recent limit', async () => {
  const characters = [...'蜻蜓蝴蝶蚂蚁蜘蛛葡萄玻璃咖啡橄榄骆驼蝌蚪鹦'];
  await renderApp(REAL_CONTENT);
  for (const char of characters) {
    await openEntry(char);
    await pressControl('Back');
  }
  await pressControl('Cancel');

  expect(characters).toHaveLength(21);
  expect(listVisibleHeadwords(within(screen.getByTestId('recent-characters')))).toEqual(characters.slice(1).reverse());
});
