import { isHanCharacter } from '@tiantian/core';

import { findContextReading } from './contextRules';
import type { Segmenter } from './segmenter';
import { type Annotation, applyToneChanges } from './toneChanges';

/** The character and reading under which the lexicon files a word or a definition. */
export interface FiledReading {
  character: string;
  pinyin: string;
}

export interface PinyinDictionary {
  segmentText: Segmenter;
  /** Lists the pronunciations of a word of two or more characters, the default first. */
  listPronunciations: (word: string) => readonly string[][];
  /** Lists the readings of a character, the most common first. */
  listReadings: (character: string) => readonly string[];
}

/** A word or a single character, with the text on either side. */
interface Token {
  text: string;
  before: string;
  after: string;
}

/** These occur as function words in any definition, also in one of their own other readings. */
const FUNCTION_WORDS = new Set('的地得了着和与');
/** An etymology introduces an earlier or a traditional form of its headword with these words. */
const OTHER_FORM_PREFIX = '写作“';
const OPEN_QUOTATION_PATTERN = /“[^”]*$/;

/** Returns the filed reading of a one-character headword, unless it is the character's most common reading. */
function findSecondaryReading(
  headword: readonly FiledReading[],
  dictionary: PinyinDictionary,
): FiledReading | undefined {
  if (headword.length !== 1) return undefined;
  return headword.find(({ character, pinyin }) => pinyin !== dictionary.listReadings(character)[0]);
}

/** A character that is quoted by itself takes the headword's reading if it is part of it or another form of it. */
function getQuotedReading(token: Token, headword: readonly FiledReading[], readings: readonly string[]): string {
  const { text, before, after } = token;
  const [firstReading = '', ...otherReadings] = readings;
  const isOtherForm = before.endsWith(OTHER_FORM_PREFIX);
  const filed = headword.find(
    ({ character, pinyin }) => (character === text || isOtherForm) && otherReadings.includes(pinyin),
  );
  return filed?.pinyin ?? findContextReading(`“${text}”`, before.slice(0, -1), after.slice(1)) ?? firstReading;
}

function getCharacterReading(token: Token, headword: readonly FiledReading[], dictionary: PinyinDictionary): string {
  const { text, before, after } = token;
  const readings = dictionary.listReadings(text);
  if (before.endsWith('“') && after.startsWith('”')) return getQuotedReading(token, headword, readings);

  const filed = findSecondaryReading(headword, dictionary);
  if (filed?.character === text && (!FUNCTION_WORDS.has(text) || OPEN_QUOTATION_PATTERN.test(before))) {
    return filed.pinyin;
  }
  return findContextReading(text, before, after) ?? readings[0] ?? '';
}

/** Returns one syllable for each code point of the token; that of a punctuation mark is empty. */
function getTokenSyllables(token: Token, headword: readonly FiledReading[], dictionary: PinyinDictionary): string[] {
  const { text, before, after } = token;
  const characters = [...text];
  if (!characters.every(isHanCharacter)) return characters.map(() => '');
  if (characters.length === 1) return [getCharacterReading(token, headword, dictionary)];

  const pronunciations = dictionary.listPronunciations(text);
  const filed = findSecondaryReading(headword, dictionary);
  const filedPronunciation =
    filed && pronunciations.find((syllables) => syllables[characters.indexOf(filed.character)] === filed.pinyin);
  return filedPronunciation ?? findContextReading(text, before, after)?.split(' ') ?? pronunciations[0] ?? [];
}

function getPosition(index: number, wordLength: number): Annotation['position'] {
  if (wordLength === 1) return 'single';
  if (index === 0) return 'initial';
  return index === wordLength - 1 ? 'final' : 'medial';
}

/** A word whose source pronunciations all use a non-standard reading is split into its characters. */
function listWords(text: string, dictionary: PinyinDictionary): string[] {
  return dictionary
    .segmentText(text)
    .flatMap((word) => (word.length > 1 && dictionary.listPronunciations(word).length > 0 ? [word] : [...word]));
}

/** Segments `text` so that every occurrence of `headwordText`, if given, is one token. */
function listTokens(text: string, headwordText: string | null, dictionary: PinyinDictionary): Token[] {
  const words =
    headwordText === null
      ? listWords(text, dictionary)
      : text
          .split(headwordText)
          .flatMap((part) => [headwordText, ...listWords(part, dictionary)])
          .slice(1);
  let offset = 0;
  return words.map((word) => {
    const before = text.slice(0, offset);
    offset += word.length;
    return { text: word, before, after: text.slice(offset) };
  });
}

/**
 * Returns one syllable for each Han character of `text`. `headword` is the character or word whose entry holds the
 * text, with one element per character.
 */
export function annotateText(text: string, headword: readonly FiledReading[], dictionary: PinyinDictionary): string[] {
  const headwordText = headword.length > 1 ? headword.map(({ character }) => character).join('') : null;
  const annotations = listTokens(text, headwordText, dictionary).flatMap((token) => {
    const syllables =
      token.text === headwordText
        ? headword.map(({ pinyin }) => pinyin)
        : getTokenSyllables(token, headword, dictionary);
    return [...token.text].map((character, index): Annotation => ({
      character,
      syllable: syllables[index] ?? '',
      position: getPosition(index, syllables.length),
    }));
  });
  return applyToneChanges(annotations).filter((_, index) => isHanCharacter(annotations[index]?.character ?? ''));
}
