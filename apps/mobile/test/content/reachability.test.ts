import { expect, it } from '@jest/globals';
import { getIndexLetter, getInitial, INDEX_LETTERS, INITIALS, ZERO_INITIAL_LETTERS } from '@tiantian/core';

import { CLIP_ASSETS } from '../../assets/generated';
import { loadStrokeCounts } from '../../src/features/lookup/browse/loadStrokeCounts';
import { realContentRepo as repo, realDatabase } from '../realContent';

async function listUnreachedCharacters(listPromises) {
  const reachedCharacters = new Set((await Promise.all(listPromises)).flat().map(({ char }) => char));
  const rows = await realDatabase.getAllAsync('SELECT char FROM Character', []);
  return rows.filter(({ char }) => !reachedCharacters.has(char));
}

it.each([
  ['initial', [...INITIALS, ...ZERO_INITIAL_LETTERS], getInitial],
  ['index letter', INDEX_LETTERS, getIndexLetter],
])('reaches every character by %s', async (_, headings, getHeading) => {
  const syllables = new Set((await repo.listSyllables()).map(({ pinyinPlain }) => pinyinPlain));
  const listedSyllables = [...syllables].filter((syllable) => headings.includes(getHeading(syllable)));
  expect(await listUnreachedCharacters(listedSyllables.map(repo.bySyllable))).toEqual([]);
});

it('reaches every character by radical', async () => {
  expect(await listUnreachedCharacters((await repo.listRadicals()).map(repo.byRadical))).toEqual([]);
});

it('reaches every character by stroke count', async () => {
  expect(await listUnreachedCharacters((await loadStrokeCounts({ repo })).map(repo.byStrokeCount))).toEqual([]);
});

it('bundles exactly the clips that the database names', async () => {
  const rows = await realDatabase.getAllAsync(
    `SELECT audioFile FROM Reading WHERE audioFile IS NOT NULL
     UNION SELECT value FROM Word, json_each(audioFiles)
     UNION SELECT atom FROM DictationPhrases, json_tree(phrases) WHERE atom IS NOT NULL`,
    [],
  );
  expect(Object.keys(CLIP_ASSETS)).toEqual(rows.map(({ audioFile }) => audioFile).sort());
});
