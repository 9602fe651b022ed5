import { memoize } from '../memoize';
import { listComponents } from '../sources/ids';
import { queryMojidata } from '../sources/mojidata';
import { listCharacters } from '../transforms/characterSet';
import { listFontSubsets, parseUnicodeRange } from './fontSubsets';

const PRINTABLE_ASCII = 'U+20-7e';
const CJK_RADICALS_SUPPLEMENT = 'U+2e80-2eff';
const CJK_STROKES = 'U+31c0-31ef';
const PINYIN_LETTERS = 'āáǎàōóǒòēéěèīíǐìūúǔùüǖǘǚǜêńňǹḿ';
/** Radical forms that are neither an IDS component nor in the supplement block. */
const UNLISTED_RADICAL_FORMS = '龺';
const PUNCTUATION_AND_SYMBOLS =
  '\u3000，。、；：？！“”‘’（）《》〈〉「」『』【】〔〕［］—–…·～／％＋－＝×÷°℃〇々□①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳';

function listVariantForms(): string[] {
  const rows = queryMojidata<{ form: string }>(
    'SELECT 繁体字 AS form FROM tghb_variants UNION SELECT 异体字 FROM tghb_variants',
  );
  return rows.map((row) => row.form);
}

/** Returns exactly the characters that kaiti.ttf has a glyph for. `writeFont` throws if the source lacks one. */
export const listFontCharacters = memoize((): Set<string> => {
  const sourceCharacters = new Set(listFontSubsets().flatMap((subset) => subset.characters));
  const optionalCharacters = [
    ...listCharacters().flatMap(listComponents),
    ...listVariantForms(),
    ...[PRINTABLE_ASCII, CJK_RADICALS_SUPPLEMENT, CJK_STROKES].flatMap(parseUnicodeRange),
    ...PINYIN_LETTERS,
    ...UNLISTED_RADICAL_FORMS,
    ...PUNCTUATION_AND_SYMBOLS,
  ];
  return new Set([...listCharacters(), ...optionalCharacters.filter((character) => sourceCharacters.has(character))]);
});
