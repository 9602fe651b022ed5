import type { Tone } from '../pinyin/syllable';
import type {
  Character,
  CharacterLabel,
  CharacterSummary,
  Compound,
  DictationItem,
  RadicalForm,
  RadicalKey,
  RadicalMatch,
  StrokeCountMatch,
  StrokeData,
  TonedSyllable,
  Word,
  WordSummary,
} from './entities';

/** `searchPinyin` and `getSummaries` preload `outlines` for this many leading results, which saves a second query. */
export const PRELOADED_OUTLINE_COUNT = 6;

/** Read access to the bundled dictionary. Word lists are ordered by usefulness to a child unless stated otherwise. */
export interface ContentRepo {
  /** One result for each matching reading, ranked by `tone` match, then frequency rank, then stroke count. */
  searchPinyin(pinyinPlain: string, tone: Tone | null, limit: number): Promise<CharacterSummary[]>;
  /** Sorted by tone, then stroke count. */
  bySyllable(pinyinPlain: string): Promise<CharacterLabel[]>;
  /** Includes characters for which `radical` is an alternative. Sorted by extra strokes, level and stroke sequence. */
  byRadical(radical: RadicalKey): Promise<RadicalMatch[]>;
  /** Sorted by pinyin. */
  byStrokeCount(strokeCount: number): Promise<StrokeCountMatch[]>;
  getCharacter(charId: number): Promise<Character | null>;
  getStrokes(charId: number): Promise<StrokeData | null>;
  /** `StrokeData.strokes` for each of `charIds`, in order, or null where there is no stroke data. */
  getOutlines(charIds: readonly number[]): Promise<(string[] | null)[]>;
  /** The first reading of each known character, in the order of `charIds`. */
  getSummaries(charIds: readonly number[], limit?: number): Promise<CharacterSummary[]>;
  /** An item for each known character, in the order of `charIds`. */
  getDictationItems(charIds: readonly number[]): Promise<DictationItem[]>;
  getMaxStrokeCount(): Promise<number>;
  /** Sorted by stroke count, then with the radicals that index the most standard characters first. */
  listRadicals(): Promise<RadicalForm[]>;
  /** Sorted by letters, then tone. */
  listSyllables(): Promise<TonedSyllable[]>;
  /** Level-1 characters that look like `charId`, most confusable first. */
  listSimilarCharacters(charId: number): Promise<CharacterSummary[]>;
  /** Level-1 characters that share a reading with `charId`. */
  listHomophones(charId: number): Promise<CharacterSummary[]>;
  /** Every word that contains `charId`, the example words of its definitions first. */
  listCompounds(charId: number): Promise<Compound[]>;
  /** Every pronunciation of each known word, in the order of `words`. */
  getWords(words: readonly string[]): Promise<Word[]>;
  /** The distinct characters of `word` in order, each with the reading and, where known, the sense that it has there. */
  listWordCharacters(word: string): Promise<CharacterSummary[]>;
  /** Words with a search key (see `listWordSearchKeys`) that equals or starts with `searchKey`, exact matches first. */
  searchWordsByKey(searchKey: string, match: 'exact' | 'prefix'): Promise<WordSummary[]>;
  /** `pattern` has at least one Han character, `?` for any one character and `*` for any number of characters. */
  searchWordsByPattern(pattern: string, limit: number): Promise<WordSummary[]>;
  getHandwritingIndex(): Promise<Uint8Array>;
}
