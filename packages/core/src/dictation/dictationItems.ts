import { groupBy } from '../collections/groupBy';
import type { ContentRepo } from '../content/ContentRepo';
import type { DictationItem } from '../content/entities';
import { getCharId } from '../text/han';
import { isSingleCharacter } from '../userData/savedLists';

/** Returns an item for each of `headwords`, in order. A word with two pronunciations gets the more common one. */
export async function loadDictationItems(repo: ContentRepo, headwords: readonly string[]): Promise<DictationItem[]> {
  const [characterItems, words] = await Promise.all([
    repo.getDictationItems(headwords.filter(isSingleCharacter).map(getCharId)),
    repo.getWords(headwords),
  ]);
  const wordItems = words.map(({ word, pinyin, audioFiles }) => ({
    headword: word,
    pinyin,
    phrases: audioFiles.length > 0 ? [audioFiles] : [],
  }));
  const itemsByHeadword = groupBy([...characterItems, ...wordItems], ({ headword }) => headword);
  return headwords.map((headword) => itemsByHeadword.get(headword)?.[0] ?? { headword, pinyin: '', phrases: [] });
}
