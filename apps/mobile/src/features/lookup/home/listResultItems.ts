import { type CharacterSummary, parseSyllable, type SearchResults, type WordSummary } from '@tiantian/core';

export type ResultItem =
  | { type: 'title'; section: 'characters' | 'otherTones' | 'words' }
  | { type: 'character'; summary: CharacterSummary }
  | { type: 'word'; summary: WordSummary };

/** Flattens `results` into titled sections, omitting the empty ones. */
export function listResultItems({ characters, words, tone }: SearchResults): ResultItem[] {
  const characterItems = characters.map((summary) => ({ type: 'character' as const, summary }));
  const hasRequestedTone = ({ summary }: { summary: CharacterSummary }): boolean =>
    tone === null || parseSyllable(summary.pinyin).tone === tone;
  const sections = [
    { section: 'characters', items: characterItems.filter(hasRequestedTone) },
    { section: 'otherTones', items: characterItems.filter((item) => !hasRequestedTone(item)) },
    { section: 'words', items: words.map((summary) => ({ type: 'word' as const, summary })) },
  ] as const;
  return sections.flatMap(({ section, items }): ResultItem[] =>
    items.length > 0 ? [{ type: 'title', section }, ...items] : [],
  );
}
