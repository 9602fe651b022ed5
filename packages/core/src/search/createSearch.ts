import type { ContentRepo } from '../content/ContentRepo';
import type { CharacterSummary, TonedSyllable, WordSummary } from '../content/entities';
import { toWordSummary } from '../content/wordSummary';
import type { Tone } from '../pinyin/syllable';
import { countCodePoints, getCharId, listHanCharacters } from '../text/han';
import { MAX_CHARACTER_RESULTS, MAX_WORD_RESULTS, MAX_WORD_SEARCH_LENGTH } from './limits';
import { type HanQuery, parseQuery, type PinyinQuery, type Query } from './parseQuery';
import { matchesPinyinQuery, toSearchKey } from './searchKey';
import { listWordCandidates } from './wordCandidates';

export interface SearchResults {
  queryKind: Query['kind'];
  characters: CharacterSummary[];
  /** The tone that a one-syllable query asked for. Characters with other tones follow those that have it. */
  tone: Tone | null;
  words: WordSummary[];
  /** The texts among `words` that the query spells out, in full or with gaps (画?点?). */
  typedWords: string[];
  /** Syllables that complete an unfinished one. */
  completions: string[];
  /** Whether more characters or words matched than the limits allow. */
  isTruncated: boolean;
}

export type Search = (input: string) => Promise<SearchResults>;

type Matches = Partial<Omit<SearchResults, 'queryKind' | 'typedWords' | 'isTruncated'>>;

/** Text with gaps is a pattern, as a whole and phrase by phrase. Other text is the start of a longer word. */
function listWordPatterns(text: string): string[] {
  if (!text.includes('?')) return countCodePoints(text) > 1 ? [`${text}?*`] : [];
  const patterns = [...new Set([text, ...text.split('，')])];
  return patterns.filter((pattern) => pattern.includes('?') && listHanCharacters(pattern).length > 0);
}

async function findHanWords(repo: ContentRepo, phrases: string[]): Promise<WordSummary[]> {
  const text = [...phrases.join('，')].slice(0, MAX_WORD_SEARCH_LENGTH).join('');
  const [patternMatches, containedWords] = await Promise.all([
    Promise.all(listWordPatterns(text).map((pattern) => repo.searchWordsByPattern(pattern, MAX_WORD_RESULTS + 1))),
    repo.getWords(listWordCandidates(text)),
  ]);
  const summaries = containedWords.map(toWordSummary);
  return [
    ...summaries.filter(({ word }) => word === text),
    ...patternMatches.flat(),
    ...summaries.filter(({ word }) => word !== text),
  ];
}

async function findHanMatches(repo: ContentRepo, query: HanQuery): Promise<Matches> {
  const [characters, words] = await Promise.all([
    repo.getSummaries(query.characters.map(getCharId), MAX_CHARACTER_RESULTS + 1),
    findHanWords(repo, query.phrases),
  ]);
  return { characters, words };
}

function listTypedWords({ phrases }: HanQuery, words: WordSummary[]): string[] {
  // A final question mark may be punctuation instead of a gap.
  const source = phrases.join('').replace(/\?$/, '.{0,1}').replaceAll('?', '.');
  const pattern = new RegExp(`^${source}$`, 'u');
  return words.map(({ word }) => word).filter((word) => pattern.test(listHanCharacters(word).join('')));
}

/** Returns whether the boundaries of `query` cut it into complete syllables, as in "xi'an" but not in "sh ui". */
function isSplitIntoSyllables({ searchKey, boundaries }: PinyinQuery, syllableByKey: Map<string, string>): boolean {
  const segments = [0, ...boundaries].map((start, index) => searchKey.slice(start, boundaries[index]));
  // The interjections m, n and ng are syllables, but in "m a" the m is an initial.
  return segments.length > 1 && segments.every((segment) => syllableByKey.has(segment) && /[aeiouü]/.test(segment));
}

async function findPinyinMatches(
  repo: ContentRepo,
  syllableByKey: Map<string, string>,
  query: PinyinQuery,
): Promise<Matches> {
  const { searchKey } = query;
  const tones = [...new Set(query.tones.map(({ tone }) => tone))];
  const isOneSyllable = tones.length <= 1 && !isSplitIntoSyllables(query, syllableByKey);
  const syllable = isOneSyllable ? syllableByKey.get(searchKey) : undefined;
  const completions = [...syllableByKey]
    .filter(([key]) => isOneSyllable && key !== searchKey && key.startsWith(searchKey))
    .map(([, pinyinPlain]) => pinyinPlain);
  const tone = tones[0] ?? null;

  const [characters, words] = await Promise.all([
    syllable ? repo.searchPinyin(syllable, tone, MAX_CHARACTER_RESULTS + 1) : [],
    repo.searchWordsByKey(searchKey, syllable || completions.length > 0 ? 'exact' : 'prefix'),
  ]);
  return {
    characters,
    tone,
    words: words.filter(({ word, pinyin }) => matchesPinyinQuery(query, word, pinyin)),
    completions: syllable && /[aeiouü]/.test(syllable) ? [] : completions,
  };
}

export function createSearch(repo: ContentRepo, syllables: readonly TonedSyllable[]): Search {
  const syllableByKey = new Map(syllables.map(({ pinyinPlain }) => [toSearchKey(pinyinPlain), pinyinPlain]));

  async function findMatches(query: Query): Promise<Matches> {
    if (query.kind === 'han') return findHanMatches(repo, query);
    if (query.kind === 'pinyin') return findPinyinMatches(repo, syllableByKey, query);
    return {};
  }

  return async (input) => {
    const query = parseQuery(input);
    const { characters = [], words = [], completions = [], tone = null } = await findMatches(query);
    return {
      queryKind: query.kind,
      characters: characters.slice(0, MAX_CHARACTER_RESULTS),
      tone,
      words: words.slice(0, MAX_WORD_RESULTS),
      typedWords: query.kind === 'han' ? listTypedWords(query, words) : [],
      completions,
      isTruncated: characters.length > MAX_CHARACTER_RESULTS || words.length > MAX_WORD_RESULTS,
    };
  };
}
