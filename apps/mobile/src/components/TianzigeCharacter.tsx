import { getCharId } from '@tiantian/core';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Content } from '../services/createContentStore';
import { useContentQuery } from '../services/useContentQuery';
import { useTheme } from '../theme/ThemeContext';
import { ThemedText } from './ThemedText';
import { Tianzige } from './Tianzige';

/** Makes a font glyph as large as the stroke outlines in the same grid. */
const FONT_SIZE_RATIO = 0.78;

interface TianzigeCharacterProps {
  char: string;
  size: number;
}

/** Draws `char` from its stroke outlines, so that it matches its animation, or in Kaiti if it has none. */
export function TianzigeGlyph({
  char,
  size,
  outlines,
}: TianzigeCharacterProps & { outlines: string[] | null }): ReactElement {
  const { colors } = useTheme();
  if (outlines) return <Tianzige size={size} shapes={<Path d={outlines.join('')} fill={colors.foreground} />} />;
  return (
    <Tianzige size={size}>
      <ThemedText
        variant="kaiti"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
      >
        {char}
      </ThemedText>
    </Tianzige>
  );
}

async function loadGlyph(
  { outlineLoader }: Content,
  char: string,
): Promise<{ char: string; outlines: string[] | null }> {
  return { char, outlines: await outlineLoader.load(getCharId(char)) };
}

/** A TianzigeGlyph that loads its own stroke data. */
export function TianzigeCharacter({ char, size }: TianzigeCharacterProps): ReactElement {
  const query = useContentQuery(loadGlyph, char);
  if (query.status === 'failed') return <TianzigeGlyph char={char} size={size} outlines={null} />;
  // A recycled list row still holds the result for its previous character.
  const isLoaded = query.status === 'ready' && query.data.char === char;
  return <TianzigeGlyph char={char} size={size} outlines={isLoaded ? query.data.outlines : []} />;
}
