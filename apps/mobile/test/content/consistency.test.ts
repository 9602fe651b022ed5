import { expect, it } from '@jest/globals';
import { alignPinyin, getCharId, isHanCharacter } from '@tiantian/core';

import { realContentRepo, realDatabase } from '../realContent';

function selectRows(sql) {
  return realDatabase.getAllAsync(sql, []);
}

it('stores extra strokes as the stroke count minus the strokes of the radical form', async () => {
  const mismatches = await selectRows(`
    SELECT char FROM RadicalIndex JOIN RadicalForm USING (radicalId, form) JOIN Character ON id = charId
    WHERE RadicalIndex.extraStrokes <> Character.strokeCount - RadicalForm.strokeCount`);
  expect(mismatches).toEqual([]);
});

it.each([1, 2, 12])('lists each character of %i strokes with its own attributes', async (strokeCount) => {
  const expectedCharacters = await selectRows(`
    SELECT id, char, level, pinyin, substr(strokeSequence, 1, 2) AS firstStrokes FROM Character
    WHERE strokeCount = ${strokeCount} ORDER BY id`);
  const characters = await realContentRepo.byStrokeCount(strokeCount);
  expect(characters.sort((left, right) => left.id - right.id)).toEqual(expectedCharacters);
});

it('defines every reading of every standard character', async () => {
  const undefinedReadings = await selectRows(`
    SELECT char, Reading.pinyin FROM Reading JOIN Character ON Character.id = charId
    WHERE Character.level IS NOT NULL AND Reading.id NOT IN (SELECT readingId FROM Definition)`);
  expect(undefinedReadings).toEqual([]);
});

it.each([
  ['Definition', 'text', 'pinyin'],
  ['Character', 'etymology', 'etymologyPinyin'],
  ['Word', 'word', 'pinyin'],
  ['Word', 'meaning', 'meaningPinyin'],
  ['Word', 'example', 'examplePinyin'],
])('aligns the pinyin of every %s.%s', async (table, textColumn, pinyinColumn) => {
  const rows = await selectRows(
    `SELECT ${textColumn} AS text, ${pinyinColumn} AS pinyin FROM ${table} WHERE ${textColumn} IS NOT NULL`,
  );
  const misalignedRows = rows.filter(({ text, pinyin }) => {
    // A sentinel character gets the sentinel syllable only if the counts before it agree.
    const aligned = alignPinyin(`${text}末`, `${pinyin} end`).filter(({ character }) => isHanCharacter(character));
    return aligned.at(-1).pinyin !== 'end';
  });
  expect(misalignedRows).toEqual([]);
});

it('has a clip for at least 99.8% of the standard readings', async () => {
  const [{ coverage }] = await selectRows(
    'SELECT avg(audioFile IS NOT NULL) AS coverage FROM Reading WHERE level IS NOT NULL',
  );
  expect(coverage).toBeGreaterThanOrEqual(0.998);
});

it('links a rare variant to the standard character that its gloss names', async () => {
  expect((await realContentRepo.getCharacter(getCharId('磥'))).standardForms).toMatchObject([
    { char: '磊', kind: 'variant' },
  ]);
});

it('links a traditional form to its standard character', async () => {
  expect((await realContentRepo.getCharacter(getCharId('國'))).standardForms).toMatchObject([
    { char: '国', kind: 'traditional' },
  ]);
});

it.each([
  ['髮', ['fà']],
  ['發', ['fā']],
  ['長', ['cháng', 'zhǎng']],
])('gives %s only the readings that apply to it', async (char, expected) => {
  expect((await realContentRepo.getCharacter(getCharId(char))).readings.map(({ pinyin }) => pinyin)).toEqual(expected);
});

it.each([
  ['衣服', '服', 'fú'],
  ['爱好', '好', 'hào'],
  ['桌子', '子', 'zi'],
  ['一定', '一', 'yī'],
  ['一会儿', '儿', 'ér'],
])('files %s under %s %s', async (word, char, expected) => {
  const compounds = await realContentRepo.listCompounds(getCharId(char));
  expect(compounds.filter((compound) => compound.word === word).map(({ readingPinyin }) => readingPinyin)).toEqual([
    expected,
  ]);
});

it('keeps both pronunciations of 朝阳', async () => {
  expect((await realContentRepo.getWords(['朝阳'])).map(({ pinyin }) => pinyin).sort()).toEqual([
    'cháo yáng',
    'zhāo yáng',
  ]);
});

it('keeps everyday proper nouns', async () => {
  expect((await realContentRepo.getWords(['中国', '北京', '长江'])).map(({ pinyin }) => pinyin)).toEqual([
    'zhōng guó',
    'běi jīng',
    'cháng jiāng',
  ]);
});

it('has no misspelt idiom or unsuitable word', async () => {
  expect(await realContentRepo.getWords(['走头无路', '甘败下风', '犯贱', '裸奔'])).toEqual([]);
});

it('has no absolute path command after the first point of an outline', async () => {
  const rows = await selectRows(
    "SELECT charId FROM StrokeData, json_each(strokes) WHERE value NOT GLOB 'M*' OR value GLOB '?*[A-Z]*'",
  );
  expect(rows).toEqual([]);
});
