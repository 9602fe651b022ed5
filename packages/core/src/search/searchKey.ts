import { alignPinyin } from '../pinyin/alignment';
import { hasErhuaSuffix, NEUTRAL_TONE, parseSyllable, type Tone } from '../pinyin/syllable';
import type { PinyinQuery } from './parseQuery';

interface SpelledSyllable {
  letters: string;
  /** Null where the spoken tone differs from the character's own, so that a query may give either. */
  tone: Tone | null;
}

/** Folds ü to u where only ü can occur, so that "jv" equals "ju" and "lue" equals "lüe". Keeps the length. */
export function toSearchKey(letters: string): string {
  return letters.replace(/([jqxy])ü/g, '$1u').replace(/([ln])üe/g, '$1ue');
}

/** Lists the ways to type a word. 儿化 may be typed as in print ("huir") or as on a keyboard ("huier"). */
function listSpellings(word: string, pinyin: string): SpelledSyllable[][] {
  const printed = alignPinyin(word, pinyin)
    .filter((annotated) => annotated.pinyin !== '')
    .map(({ character, pinyin: syllable }): SpelledSyllable => {
      const { plain, tone } = parseSyllable(syllable);
      return { letters: plain, tone: tone === NEUTRAL_TONE || '一不'.includes(character) ? null : tone };
    });
  const typed = printed.flatMap(({ letters, tone }) =>
    hasErhuaSuffix(letters)
      ? [
          { letters: letters.slice(0, -1), tone },
          { letters: 'er', tone: null },
        ]
      : [{ letters, tone }],
  );
  return typed.length === printed.length ? [printed] : [printed, typed];
}

function getSpellingKey(spelling: SpelledSyllable[]): string {
  return toSearchKey(spelling.map((syllable) => syllable.letters).join(''));
}

/** Lists the keys under which the database indexes a word. */
export function listWordSearchKeys(word: string, pinyin: string): string[] {
  return listSpellings(word, pinyin).map(getSpellingKey);
}

function matchesSpelling(query: PinyinQuery, spelling: SpelledSyllable[]): boolean {
  const syllableByOffset = spelling.flatMap((syllable) => [...syllable.letters].map(() => syllable));
  return (
    getSpellingKey(spelling).startsWith(query.searchKey) &&
    query.boundaries.every((offset) => syllableByOffset[offset] !== syllableByOffset[offset - 1]) &&
    query.tones.every(({ offset, tone }) => (syllableByOffset[offset]?.tone ?? tone) === tone)
  );
}

/** Returns whether a word starts with the letters of `query` and agrees with its syllable boundaries and tones. */
export function matchesPinyinQuery(query: PinyinQuery, word: string, pinyin: string): boolean {
  return listSpellings(word, pinyin).some((spelling) => matchesSpelling(query, spelling));
}
