/**
 * Characters of the CJK Radicals Supplement that PDF text extraction substitutes for the ideograph after each.
 * NFKC maps the Kangxi Radicals block but not this one.
 */
const RADICAL_LOOKALIKE_PAIRS =
  '⺁厂⺇几⺎兀⺒巳⺓幺⺝月⺠民⻁虎⻄西⻅见⻆角⻉贝⻋车⻑長⻓长⻔门⻗雨⻘青⻙韦⻚页⻛风⻜飞⻝食⻢马⻣骨⻤鬼⻥鱼⻦鸟⻧卤⻨麦⻩黄⻪黾⻬齐⻮齿⻰龙⻳龟';
const RADICAL_SUPPLEMENT_PATTERN = /[\u2e80-\u2ef3]/g;
/** Zero-width characters, variation selectors, and the U+2006 that the iOS pinyin keyboard puts between letters. */
const IGNORED_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2006]/gu;

function replaceRadicalLookalike(radical: string): string {
  const index = RADICAL_LOOKALIKE_PAIRS.indexOf(radical);
  return index === -1 ? radical : RADICAL_LOOKALIKE_PAIRS.charAt(index + 1);
}

/** Converts typed or pasted text to its clean form: no invisible characters, full-width letters or lookalike ideographs. */
export function normalizeInput(input: string): string {
  return input
    .replace(IGNORED_PATTERN, '')
    .normalize('NFKC')
    .replace(RADICAL_SUPPLEMENT_PATTERN, replaceRadicalLookalike);
}
