import { STROKE_GLYPHS, type StrokeClass } from '@tiantian/core';
import type { ReactElement } from 'react';

import type { ColorToken } from '../theme/palettes';
import { ThemedText } from './ThemedText';

const GLYPH_BY_CLASS: Record<StrokeClass, string> = {
  1: STROKE_GLYPHS.横,
  2: STROKE_GLYPHS.竖,
  3: STROKE_GLYPHS.撇,
  4: STROKE_GLYPHS.点,
  5: STROKE_GLYPHS.横折,
};

export function StrokeClassGlyph({
  strokeClass,
  color,
}: {
  strokeClass: StrokeClass;
  color: ColorToken;
}): ReactElement {
  return (
    <ThemedText variant="kaitiMedium" color={color} allowFontScaling={false}>
      {GLYPH_BY_CLASS[strokeClass]}
    </ThemedText>
  );
}
