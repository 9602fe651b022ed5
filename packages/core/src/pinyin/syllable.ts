export type Tone = 1 | 2 | 3 | 4 | 5;

export const NEUTRAL_TONE = 5;

export interface Syllable {
  /** Lowercase letters without a tone mark, with ü spelled as ü: "hao", "lü". */
  plain: string;
  tone: Tone;
}

/** Combining marks of tones 1 to 4: macron, acute, caron, grave. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const TONE_MARK_PATTERN = /[\u0304\u0301\u030c\u0300]/;
/** The letter that carries the mark: a or e, else the o of "ou", else the last vowel, else a syllabic m or n. */
const MARKED_LETTER_PATTERNS = [/[aeê]/, /o(?=u)/, /[iouü](?![iouü])/, /[mn]/];

/** Splits a syllable such as "hǎo" into letters and tone. A syllable without a mark has the neutral tone. */
export function parseSyllable(pinyin: string): Syllable {
  const decomposed = pinyin.normalize('NFD');
  const markIndex = TONE_MARKS.findIndex((mark) => decomposed.includes(mark));
  return {
    plain: decomposed.replace(TONE_MARK_PATTERN, '').normalize('NFC'),
    tone: markIndex === -1 ? NEUTRAL_TONE : ((markIndex + 1) as Tone),
  };
}

/** Inverse of `parseSyllable`. */
export function formatSyllable({ plain, tone }: Syllable): string {
  const mark = TONE_MARKS[tone - 1];
  const letterPattern = MARKED_LETTER_PATTERNS.find((pattern) => pattern.test(plain));
  if (mark === undefined || letterPattern === undefined) return plain;
  return plain.replace(letterPattern, (letter) => letter + mark).normalize('NFC');
}

/** Returns whether `pinyin` ends in the r of 儿化 ("huìr"), as opposed to being the syllable er. */
export function hasErhuaSuffix(pinyin: string): boolean {
  return pinyin.endsWith('r') && parseSyllable(pinyin).plain !== 'er';
}
