import type { Word, WordSummary } from './entities';

export function toWordSummary({ word, pinyin, meaning }: Word): WordSummary {
  return { word, pinyin, meaning: meaning?.text ?? null };
}
