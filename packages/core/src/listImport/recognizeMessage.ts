import { groupBy } from '../collections/groupBy';
import type { ContentRepo } from '../content/ContentRepo';
import type { PinyinText } from '../content/entities';
import { MAX_WORD_LENGTH } from '../search/limits';
import { listWordCandidates } from '../search/wordCandidates';
import { getCharId, listHanCharacters } from '../text/han';
import { splitMessage } from './splitMessage';

/** In UTF-16 units. A whole term's word list has about 1,000. */
export const MAX_MESSAGE_LENGTH = 2000;

export interface RecognizedMessage {
  /** Fragments that are a character or a word of the dictionary. */
  entries: PinyinText[];
  unknownFragments: string[];
  /** Entries found inside the unknown fragments. */
  suggestions: PinyinText[];
}

/** Splits `fragment` by forward maximum matching. A character that starts no known word is a segment of its own. */
function segmentFragment(fragment: string, knownHeadwords: ReadonlyMap<string, unknown>): string[] {
  const characters = [...fragment];
  const segments: string[] = [];
  while (characters.length > 0) {
    let length = Math.min(MAX_WORD_LENGTH, characters.length);
    while (length > 1 && !knownHeadwords.has(characters.slice(0, length).join(''))) length -= 1;
    segments.push(characters.splice(0, length).join(''));
  }
  return segments;
}

/** Finds the characters and words that a teacher's message lists. */
export async function recognizeMessage(repo: ContentRepo, message: string): Promise<RecognizedMessage> {
  const fragments = splitMessage(message);
  const [characters, words] = await Promise.all([
    repo.getSummaries([...new Set(listHanCharacters(fragments.join('')))].map(getCharId)),
    repo.getWords([...new Set(fragments.flatMap(listWordCandidates))]),
  ]);
  const entriesByHeadword = groupBy(
    [
      ...characters.map(({ char, pinyin }) => ({ text: char, pinyin })),
      ...words.map(({ word, pinyin }) => ({ text: word, pinyin })),
    ],
    ({ text }) => text,
  );
  const findEntry = (headword: string): PinyinText[] => entriesByHeadword.get(headword)?.slice(0, 1) ?? [];

  const unknownFragments = fragments.filter((fragment) => !entriesByHeadword.has(fragment));
  const segments = unknownFragments.flatMap((fragment) => segmentFragment(fragment, entriesByHeadword));
  return {
    entries: fragments.flatMap(findEntry),
    unknownFragments,
    suggestions: [...new Set(segments)].filter((segment) => !fragments.includes(segment)).flatMap(findEntry),
  };
}
