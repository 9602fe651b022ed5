import { type CharacterSummary, parseSyllable, type SearchResults, type WordSummary } from '@tiantian/core';

import type { Content } from '../../../services/createContentStore';

export type ResultItem =
  | { type: 'title'; section: 'characters' | 'otherTones' | 'words' | 'relatedWords' }
  | { type: 'character'; summary: CharacterSummary }
  | { type: 'word'; summary: WordSummary };

/** Flattens `results` into titled sections, omitting the empty ones. */
function listResultItems({ characters, words, tone, typedWords }: SearchResults): ResultItem[] {
  const characterItems = characters.map((summary) => ({ type: 'character' as const, summary }));
  const hasRequestedTone = ({ summary }: { summary: CharacterSummary }): boolean =>
    tone === null || parseSyllable(summary.pinyin).tone === tone;
  const wordItems = words.map((summary) => ({ type: 'word' as const, summary }));
  // A word that was typed goes first, where the keyboard cannot cover it.
  const typedWordItems = wordItems.filter(({ summary }) => typedWords.includes(summary.word));
  const sections = [
    { section: 'words', items: typedWordItems },
    { section: 'characters', items: characterItems.filter(hasRequestedTone) },
    { section: 'otherTones', items: characterItems.filter((item) => !hasRequestedTone(item)) },
    {
      section: typedWordItems.length > 0 ? 'relatedWords' : 'words',
      items: wordItems.filter((item) => !typedWordItems.includes(item)),
    },
  ] as const;
  return sections.flatMap(({ section, items }): ResultItem[] =>
    items.length > 0 ? [{ type: 'title', section }, ...items] : [],
  );
}

export interface ResultPage extends SearchResults {
  input: string;
  items: ResultItem[];
}

export async function loadResultPage({ search, repo }: Content, input: string): Promise<ResultPage> {
  const results = await search(input);
  return { ...results, input, items: listResultItems(results) };
}
