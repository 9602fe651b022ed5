import { beforeAll, expect, it } from '@jest/globals';
import { createSearch } from '@tiantian/core';

import { realContentRepo, realDatabase } from '../realContent';

let search;

async function findCharacters(input) {
  return (await search(input)).characters.map(({ char }) => char);
}

async function findWords(input) {
  return (await search(input)).words.map(({ word }) => word);
}

beforeAll(async () => {
  search = createSearch(realContentRepo, await realContentRepo.listSyllables());
});

it.each([
  ['shui3', '水'],
  ['shuǐ', '水'],
  ['shui\u030c', '水'],
  ['shuĭ', '水'],
  ['SHUI3', '水'],
  ['ｓｈｕｉ３', '水'],
  ['shui 3', '水'],
  ['sh ui3', '水'],
  ['s\u2006h\u2006u\u2006i3', '水'],
  ['ɡɑo', '高'],
  ['m a1', '妈'],
  ['nv', '女'],
  ['nu:', '女'],
  ['nü', '女'],
  ['lue', '略'],
  ['lve4', '略'],
  ['qv4', '去'],
  ['de5', '的'],
  ['de0', '的'],
  ['國', '國'],
  ['\u2f54', '水'],
  ['𠳐', '𠳐'],
])('ranks first for %j the character %s', async (input, expected) => {
  expect((await findCharacters(input))[0]).toBe(expected);
});

it('treats jv as ju', async () => {
  expect(await findCharacters('jv')).toEqual(await findCharacters('ju'));
});

it('keeps lu and lü apart', async () => {
  expect(await findCharacters('lv')).not.toContain('路');
});

it('finds every toned syllable as it is printed', async () => {
  const expected = (await realContentRepo.listSyllables())
    .map(({ pinyin }) => pinyin)
    .filter((pinyin) => /[^a-züê]/.test(pinyin));
  const results = await Promise.all(expected.map(search));
  expect(results.map(({ characters }) => characters[0]?.pinyin)).toEqual(expected);
});

it('looks up each character of a pasted sentence in order', async () => {
  expect(await findCharacters('“床前明月光，”（李白）')).toEqual([...'床前明月光李白']);
});

it('stops at 200 characters', async () => {
  const { characters, isTruncated } = await search('yi');
  expect([characters.length, isTruncated]).toEqual([200, true]);
});

it('completes an unfinished syllable', async () => {
  expect(await search('zho')).toMatchObject({ characters: [], completions: ['zhong', 'zhou'] });
});

it.each(['姑娘', '姑 娘', 'guniang', 'gu niang', 'gu1niang', 'gu1niang2', 'gūniang', 'gunia'])(
  'finds 姑娘 for %j',
  async (input) => {
    expect((await findWords(input))[0]).toBe('姑娘');
  },
);

it('excludes a word whose tone differs', async () => {
  expect(await findWords('gu3niang')).not.toContain('姑娘');
});

it("finds only words for xi'an", async () => {
  expect(await search("xi'an")).toMatchObject({
    characters: [],
    words: expect.arrayContaining([expect.objectContaining({ word: '西安' })]),
  });
});

it('finds characters and words for xian', async () => {
  expect([...(await findCharacters('xian')), ...(await findWords('xian'))]).toEqual(
    expect.arrayContaining(['先', '西安']),
  );
});

it.each(['yihuir', 'yihuier', 'yi1hui4er'])('finds 一会儿 for %s', async (input) => {
  expect(await findWords(input)).toContain('一会儿');
});

it.each(['画?点?', '画？点？', '?龙?睛', '画龙'])('finds 画龙点睛 for %s', async (input) => {
  expect(await findWords(input)).toContain('画龙点睛');
});

it('completes several idioms in one query', async () => {
  expect(await findWords('1. 画（ ）点（ ） 2. 守（ ）待（ ）')).toEqual(['画龙点睛', '守株待兔']);
});

it('finds the words in a question', async () => {
  expect(await findWords('你喜欢春天吗？')).toEqual(expect.arrayContaining(['喜欢', '春天']));
});

it('finds every 50th word by its own pinyin', async () => {
  const words = await realDatabase.getAllAsync('SELECT word, pinyin FROM Word WHERE id % 50 = 0', []);
  const results = await Promise.all(words.map(({ pinyin }) => findWords(pinyin)));
  expect(words.filter(({ word }, index) => !results[index].includes(word))).toEqual([]);
});
