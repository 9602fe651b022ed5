import { normalizeInput } from '../text/normalizeInput';

const NUMERALS = '一二三四五六七八九十';
/** "一、", "二." or "(三)" that starts an item, unless the text goes on counting, as in "一、二、三". */
const NUMBERING_PATTERN = new RegExp(
  String.raw`(?<![\p{Script=Han}、])([${NUMERALS}]{1,3})[、.)](?![ \t]*[${NUMERALS}](?!\p{Script=Han}))`,
  'gu',
);
const FRAGMENT_PATTERN = /\p{Script=Han}+|\p{Script=Latin}{2,}/gu;

/** Numerals are also characters to learn, so they are numbering only if at least two count up from 一. */
function hasChineseNumbering(text: string): boolean {
  const numerals = [...text.matchAll(NUMBERING_PATTERN)].map(([, numeral]) => numeral);
  return numerals[0] === '一' && numerals[1] === '二';
}

/** Splits a message at anything that is not a character or a letter, dropping numbering and repeated fragments. */
export function splitMessage(message: string): string[] {
  const text = normalizeInput(message);
  const unnumberedText = hasChineseNumbering(text) ? text.replace(NUMBERING_PATTERN, ' ') : text;
  return [...new Set(unnumberedText.match(FRAGMENT_PATTERN))];
}
