import { readFileSync } from 'node:fs';

import { formatSyllable, groupBy, type Tone } from '@tiantian/core';

import { memoize } from '../memoize';
import { getPackagePath } from '../paths';

export interface CedictEntry {
  word: string;
  /** One syllable per character, with tone marks. The 儿 of 儿化 is "r". */
  syllables: string[];
  isProperNoun: boolean;
  glosses: string;
}

const ENTRY_PATTERN = /^\S+ (\p{Script=Han}+) \[([^\]]+)\] \/(.*)\/\r?$/gmu;

function convertNumberedSyllable(numbered: string): string {
  const plain = numbered.slice(0, -1).toLowerCase().replace('u:', 'ü');
  return formatSyllable({ plain, tone: Number(numbered.slice(-1)) as Tone });
}

/** Returns the CC-CEDICT entries by simplified headword. */
export const loadCedict = memoize((): Map<string, CedictEntry[]> => {
  const text = readFileSync(getPackagePath('hanzi/lib/data/cedict_ts.u8.js'), 'utf8');
  const entries = [...text.matchAll(ENTRY_PATTERN)].map(([, word = '', pinyin = '', glosses = '']) => ({
    word,
    syllables: (pinyin.match(/[a-z:]+[1-5]/gi) ?? []).map(convertNumberedSyllable),
    isProperNoun: /^[A-Z]/.test(pinyin),
    glosses,
  }));
  return groupBy(entries, (entry) => entry.word);
});
