import { describe, expect, it } from '@jest/globals';
import { getCharId, parseSyllable, PRELOADED_OUTLINE_COUNT } from '@tiantian/core';

import { createFakeContentRepo } from '../fakes/createFakeContentRepo';
import { CHARACTER_WITHOUT_STROKE_DATA } from '../fakes/fakeCharacters';
import { realContentRepo } from '../realContent';

/** Returns the characters of `rows` that are in `characters`, in the order of `rows`. */
function getRelativeOrder(rows, characters) {
  return rows
    .map(({ char }) => char)
    .filter((char) => characters.includes(char))
    .join('');
}

function listWords(rows) {
  return rows.map(({ word }) => word);
}

describe.each([
  ['fake', createFakeContentRepo()],
  ['SQLite', realContentRepo],
])('%s ContentRepo', (_, repo) => {
  it('ranks an exact tone above a more frequent character', async () => {
    const tones = (await repo.searchPinyin('he', 1, 200)).map(({ pinyin }) => parseSyllable(pinyin).tone);
    expect(tones.join('')).toMatch(/^1+[2-5]+$/);
  });

  it('ranks a toneless search by frequency', async () => {
    expect(getRelativeOrder(await repo.searchPinyin('he', null, 200), '喝河')).toMatch(/^河喝+$/);
  });

  it('returns no more than the limit', async () => {
    expect(await repo.searchPinyin('hao', null, 2)).toHaveLength(2);
  });

  it('treats SQL in a search as text', async () => {
    expect(await repo.searchPinyin("' OR 1=1 --", null, 200)).toEqual([]);
  });

  it('sorts a syllable by tone, then stroke count', async () => {
    const rows = (await repo.bySyllable('hao')).filter(({ pinyin }) => pinyin !== 'háo');
    expect(getRelativeOrder(rows, '好号')).toBe('好号好');
  });

  it('lists the characters of one radical form by extra strokes', async () => {
    expect(getRelativeOrder(await repo.byRadical({ radicalId: 77, form: '氵' }), '水河江')).toBe('江河');
  });

  it('lists the characters of one stroke count by pinyin', async () => {
    expect(getRelativeOrder(await repo.byStrokeCount(2), '大十人二')).toBe('二人十');
  });

  it('returns the readings of a polyphone, the most common first', async () => {
    expect((await repo.getCharacter(getCharId('好'))).readings).toMatchObject([
      { pinyin: 'hǎo', audioFile: 'hao3.mp3' },
      { pinyin: 'hào', audioFile: 'hao4.mp3' },
    ]);
  });

  it('returns null for an unknown character', async () => {
    expect(await repo.getCharacter(getCharId('a'))).toBeNull();
  });

  it('returns an outline, a median and a name for each stroke', async () => {
    const { strokes, medians, strokeTypes } = await repo.getStrokes(getCharId('木'));
    expect([strokes.length, medians.length, strokeTypes.length]).toEqual([4, 4, 4]);
  });

  it('returns null for missing stroke data', async () => {
    expect(await repo.getStrokes(getCharId(CHARACTER_WITHOUT_STROKE_DATA))).toBeNull();
  });

  it('returns outlines in the requested order, with null for missing ones', async () => {
    const outlines = await repo.getOutlines(['木', CHARACTER_WITHOUT_STROKE_DATA, '人'].map(getCharId));
    expect(outlines.map((strokes) => strokes && strokes.length)).toEqual([4, null, 2]);
  });

  it('returns the summaries of known characters in the requested order', async () => {
    expect((await repo.getSummaries([...'水a山好'].map(getCharId))).map(({ pinyin }) => pinyin)).toEqual([
      'shuǐ',
      'shān',
      'hǎo',
    ]);
  });

  it('preloads the outlines of the leading search results', async () => {
    const summaries = (await repo.searchPinyin('he', 1, 200)).slice(0, PRELOADED_OUTLINE_COUNT);
    expect(summaries.map(({ outlines }) => outlines)).toEqual(await repo.getOutlines(summaries.map(({ id }) => id)));
  });

  it('preloads no outlines after the leading summaries', async () => {
    const summaries = await repo.getSummaries([...'水山好木人大河'].map(getCharId));
    expect(summaries.map(({ outlines }) => outlines?.length)).toEqual([4, 3, 6, 4, 2, 3, undefined]);
  });

  it('preloads null outlines for a character without stroke data', async () => {
    const [{ outlines }] = await repo.getSummaries([getCharId(CHARACTER_WITHOUT_STROKE_DATA)]);
    expect(outlines).toBeNull();
  });

  it('starts the dictation of a character with its own syllable', async () => {
    const [{ phrases }] = await repo.getDictationItems([getCharId('山')]);
    expect(phrases[0]).toEqual([expect.stringMatching(/^shan1/)]);
  });

  it('has a character with the highest stroke count', async () => {
    expect(await repo.byStrokeCount(await repo.getMaxStrokeCount())).not.toEqual([]);
  });

  it('lists a radical variant under its own stroke count', async () => {
    expect(await repo.listRadicals()).toContainEqual(
      expect.objectContaining({ radicalId: 77, form: '氵', strokeCount: 3 }),
    );
  });

  it('spells ü as v only in clip names', async () => {
    expect(await repo.listSyllables()).toContainEqual(
      expect.objectContaining({ pinyinPlain: 'nü', audioFile: 'nv3.mp3' }),
    );
  });

  it('lists homophones without the character itself', async () => {
    expect(getRelativeOrder(await repo.listHomophones(getCharId('号')), '号好')).toBe('好');
  });

  it('files a word under the reading that it uses', async () => {
    expect(await repo.listCompounds(getCharId('好'))).toContainEqual(
      expect.objectContaining({ word: '好人', readingPinyin: 'hǎo' }),
    );
  });

  it('returns known words in the requested order', async () => {
    expect(listWords(await repo.getWords(['火山', '水水水', '河水']))).toEqual(['火山', '河水']);
  });

  it('lists the characters of a word in order', async () => {
    expect((await repo.listWordCharacters('火山')).map(({ char }) => char)).toEqual(['火', '山']);
  });

  it('finds a word by a prefix of its search key', async () => {
    expect(listWords(await repo.searchWordsByKey('huosh', 'prefix'))).toContain('火山');
  });

  it('does not match a prefix in an exact search', async () => {
    expect(await repo.searchWordsByKey('huosh', 'exact')).toEqual([]);
  });

  it('finds a word by a pattern', async () => {
    expect(listWords(await repo.searchWordsByPattern('?山', 200))).toContain('火山');
  });
});
