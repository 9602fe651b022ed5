import { NEUTRAL_TONE, parseSyllable, type Tone } from '../pinyin/syllable';
import { listHanCharacters } from '../text/han';
import { normalizeInput } from '../text/normalizeInput';
import { MAX_QUERY_LENGTH } from './limits';
import { toSearchKey } from './searchKey';

export interface PinyinQuery {
  kind: 'pinyin';
  searchKey: string;
  /** Offsets inside `searchKey` at which a space, apostrophe or tone number ended a syllable. */
  boundaries: number[];
  /** Each tone applies to the syllable that contains the letter at `offset`. */
  tones: { offset: number; tone: Tone }[];
}

export interface HanQuery {
  kind: 'han';
  /** Distinct characters in order of appearance. */
  characters: string[];
  /** Runs of Han characters and `?` wildcards. */
  phrases: string[];
}

export type Query = PinyinQuery | HanQuery | { kind: 'empty' | 'tooLong' | 'invalid' };

/** How worksheets and keyboards write an unknown character, after NFKC. */
const WILDCARD_PATTERN = /\(\s*\)|_+|[?*□○]/g;
const PINYIN_TOKEN_PATTERN = /\p{Letter}\p{Mark}*|\d|[^\p{Letter}\d]+/gu;

function parseHanQuery(text: string): HanQuery {
  const phrases = text
    .replace(WILDCARD_PATTERN, '?')
    .replace(/\s/g, '')
    .match(/[\p{Script=Han}?]+/gu);
  return { kind: 'han', characters: [...new Set(listHanCharacters(text))], phrases: phrases ?? [] };
}

/** Replaces the letter shapes of school books, the breve often typed for a caron, and the ASCII spellings of ü. */
function normalizePinyinLetters(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll('ɑ', 'a')
    .replaceAll('ɡ', 'g')
    .replaceAll('\u0306', '\u030c')
    .replace(/v|u:/g, 'u\u0308');
}

function parsePinyinQuery(text: string): Query {
  let letters = '';
  const boundaries = new Set<number>();
  const tones: PinyinQuery['tones'] = [];
  for (const [token] of normalizePinyinLetters(text).matchAll(PINYIN_TOKEN_PATTERN)) {
    if (/\d/.test(token)) {
      if (letters === '' || Number(token) > NEUTRAL_TONE) return { kind: 'invalid' };
      tones.push({ offset: letters.length - 1, tone: token === '0' ? NEUTRAL_TONE : (Number(token) as Tone) });
      boundaries.add(letters.length);
    } else if (/\p{Letter}/u.test(token)) {
      const { plain, tone } = parseSyllable(token);
      if (!/^[a-züê]$/.test(plain)) return { kind: 'invalid' };
      if (tone !== NEUTRAL_TONE) tones.push({ offset: letters.length, tone });
      letters += plain;
    } else {
      boundaries.add(letters.length);
    }
  }
  if (letters === '') return { kind: 'invalid' };
  const innerBoundaries = [...boundaries].filter((offset) => offset > 0 && offset < letters.length);
  return { kind: 'pinyin', searchKey: toSearchKey(letters), boundaries: innerBoundaries, tones };
}

export function parseQuery(input: string): Query {
  if (input.length > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  const text = normalizeInput(input).trim();
  if (text === '') return { kind: 'empty' };
  return /\p{Script=Han}/u.test(text) ? parseHanQuery(text) : parsePinyinQuery(text);
}
