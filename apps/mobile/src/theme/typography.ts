import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = { kaiti: 'TiantianKai', pinyin: 'Andika', pinyinBold: 'AndikaBold' };

interface TextVariantStyle extends Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  fontSize: number;
  lineHeight: number;
}

/** Variants without a font family use the system font. Each bundled family has one weight, so none sets both. */
export const TEXT_VARIANTS = {
  caption: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 17, lineHeight: 24 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  display: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  kaiti: { fontFamily: FONT_FAMILIES.kaiti, fontSize: 21, lineHeight: 30 },
  kaitiMedium: { fontFamily: FONT_FAMILIES.kaiti, fontSize: 26, lineHeight: 36 },
  kaitiLarge: { fontFamily: FONT_FAMILIES.kaiti, fontSize: 33, lineHeight: 42 },
  pinyinSmall: { fontFamily: FONT_FAMILIES.pinyin, fontSize: 13, lineHeight: 19 },
  pinyin: { fontFamily: FONT_FAMILIES.pinyin, fontSize: 16, lineHeight: 24 },
  pinyinBold: { fontFamily: FONT_FAMILIES.pinyinBold, fontSize: 19, lineHeight: 28 },
  pinyinLarge: { fontFamily: FONT_FAMILIES.pinyinBold, fontSize: 26, lineHeight: 38 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
