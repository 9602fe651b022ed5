import { groupBy, listWordSearchKeys, parseSyllable, PRELOADED_OUTLINE_COUNT, toWordSummary } from '@tiantian/core';

import { CHARACTER_WITHOUT_STROKE_DATA, createFakeStrokeData, FAKE_CHARACTERS, FAKE_WORDS } from './fakeCharacters';

/** One row for each reading, in frequency order. It has the fields of every list result. */
const READING_ROWS = FAKE_CHARACTERS.flatMap(({ readings, radicals, ...character }) =>
  readings.map(({ pinyin, pinyinPlain, audioFile, definitions }, order) => ({
    ...character,
    ...radicals[0],
    firstStrokes: character.strokeSequence.slice(0, 2),
    order,
    pinyin,
    pinyinPlain,
    audioFile,
    tone: parseSyllable(pinyin).tone,
    hintWord: null,
    firstSense: definitions[0].text,
  })),
);
const CHARACTER_ROWS = READING_ROWS.filter((row) => row.order === 0);

function comparePinyin(left, right) {
  return left.pinyinPlain.localeCompare(right.pinyinPlain) || left.tone - right.tone;
}

function findCharacter(charId) {
  return FAKE_CHARACTERS.find(({ id }) => id === charId) ?? null;
}

function findStrokeData(charId) {
  const character = findCharacter(charId);
  return character && character.char !== CHARACTER_WITHOUT_STROKE_DATA ? createFakeStrokeData(character) : null;
}

function findOutlines(charId) {
  return findStrokeData(charId)?.strokes ?? null;
}

function preloadOutlines(row, index) {
  return index < PRELOADED_OUTLINE_COUNT ? { ...row, outlines: findOutlines(row.id) } : row;
}

function findWords(predicate) {
  return FAKE_WORDS.filter(predicate).map(toWordSummary);
}

/** An in-memory ContentRepo with 20 characters. It has no look-alikes and no handwriting index. */
export function createFakeContentRepo() {
  return {
    searchPinyin: async (pinyinPlain, tone, limit) =>
      READING_ROWS.filter((row) => row.pinyinPlain === pinyinPlain)
        .sort((left, right) => Number(right.tone === tone) - Number(left.tone === tone))
        .slice(0, limit)
        .map(preloadOutlines),
    bySyllable: async (pinyinPlain) =>
      READING_ROWS.filter((row) => row.pinyinPlain === pinyinPlain).sort(
        (left, right) => left.tone - right.tone || left.strokeCount - right.strokeCount,
      ),
    byRadical: async ({ radicalId, form }) =>
      CHARACTER_ROWS.filter((row) => row.radicalId === radicalId && row.form === form).sort(
        (left, right) => left.extraStrokes - right.extraStrokes,
      ),
    byStrokeCount: async (strokeCount) =>
      CHARACTER_ROWS.filter((row) => row.strokeCount === strokeCount).sort(comparePinyin),
    getCharacter: async (charId) => findCharacter(charId),
    getStrokes: async (charId) => findStrokeData(charId),
    getOutlines: async (charIds) => charIds.map(findOutlines),
    getSummaries: async (charIds, limit) =>
      charIds
        .flatMap((charId) => CHARACTER_ROWS.filter(({ id }) => id === charId))
        .slice(0, limit)
        .map(preloadOutlines),
    getDictationItems: async (charIds) =>
      charIds
        .flatMap((charId) => CHARACTER_ROWS.filter(({ id }) => id === charId))
        .map(({ char, pinyin, audioFile }) => ({ headword: char, pinyin, phrases: [[audioFile]] })),
    getMaxStrokeCount: async () => Math.max(...CHARACTER_ROWS.map((row) => row.strokeCount)),
    listRadicals: async () =>
      [...groupBy(CHARACTER_ROWS, (row) => row.form).values()]
        .map((rows) => ({
          ...rows[0],
          strokeCount: rows[0].strokeCount - rows[0].extraStrokes,
          standardCharacterCount: rows.filter((row) => row.level !== null).length,
        }))
        .sort((left, right) => left.strokeCount - right.strokeCount),
    listSyllables: async () =>
      [...groupBy(READING_ROWS, (row) => row.pinyin).values()]
        .map(([row]) => ({ ...row, sampleChar: row.char, sampleLevel: row.level }))
        .sort(comparePinyin),
    listSimilarCharacters: async () => [],
    listHomophones: async (charId) =>
      READING_ROWS.filter(
        (row) => row.id !== charId && findCharacter(charId).readings.some(({ pinyin }) => pinyin === row.pinyin),
      ),
    listCompounds: async (charId) =>
      findWords(({ word }) => word.includes(findCharacter(charId).char)).map((summary) => ({
        ...summary,
        isIdiom: false,
        readingPinyin: findCharacter(charId).readings[0].pinyin,
      })),
    getWords: async (words) => words.flatMap((text) => FAKE_WORDS.filter(({ word }) => word === text)),
    listWordCharacters: async (word) => [...word].flatMap((char) => CHARACTER_ROWS.filter((row) => row.char === char)),
    searchWordsByKey: async (searchKey, match) =>
      findWords(({ word, pinyin }) =>
        listWordSearchKeys(word, pinyin).some((key) =>
          match === 'exact' ? key === searchKey : key.startsWith(searchKey),
        ),
      ),
    searchWordsByPattern: async (pattern, limit) =>
      findWords(({ word }) =>
        new RegExp(`^${pattern.replaceAll('?', '.').replaceAll('*', '.*')}$`, 'u').test(word),
      ).slice(0, limit),
    getHandwritingIndex: () => Promise.reject(new Error('The fake ContentRepo has no handwriting index')),
  };
}
