import { normalizeInput } from '../text/normalizeInput';

/** "一、", "二." or "(三)" at the start of a line, unless the line goes on counting, as in "一、二、三". */
const CHINESE_NUMBERING_PATTERN =
  /^[ \t]*\(?[一二三四五六七八九十]{1,3}[、.)](?![ \t]*[一二三四五六七八九十](?!\p{Script=Han}))/gmu;
const FRAGMENT_PATTERN = /\p{Script=Han}+|\p{Script=Latin}{2,}/gu;

/** Splits a message at anything that is not a character or a letter, dropping numbering and repeated fragments. */
export function splitMessage(message: string): string[] {
  const text = normalizeInput(message);
  // A single numeral at the start of a line is more likely a character to learn than numbering.
  const hasChineseNumbering = [...text.matchAll(CHINESE_NUMBERING_PATTERN)].length > 1;
  const unnumberedText = hasChineseNumbering ? text.replace(CHINESE_NUMBERING_PATTERN, '') : text;
  return [...new Set(unnumberedText.match(FRAGMENT_PATTERN))];
}
