import { MAX_WORD_LENGTH } from './limits';

/** Lists the distinct substrings of `text` that have the length of a word, by start offset and then longest first. */
export function listWordCandidates(text: string): string[] {
  const characters = [...text];
  const candidates = new Set<string>();
  for (let start = 0; start < characters.length; start += 1) {
    for (let end = Math.min(characters.length, start + MAX_WORD_LENGTH); end >= start + 2; end -= 1) {
      candidates.add(characters.slice(start, end).join(''));
    }
  }
  return [...candidates];
}
