import type { CharacterLabel } from '@tiantian/core';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { CORNER_RADIUS, OUTLINE_WIDTH } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/ThemeContext';
import { ThemedText } from './ThemedText';
import { useCompactFontScale } from './useCompactFontScale';
import { useTileColumns } from './useContentWidth';
import { useOpenEntry } from './useRootNavigation';

/** Fits "zhuāng", the widest syllable, and a four-character caption. */
const MIN_TILE_WIDTH = 62;

/** Returns the columns of a grid of GlyphTiles, which widen with their text. */
export function useGlyphTileColumns(): { columnCount: number; tileWidth: number } {
  return useTileColumns(MIN_TILE_WIDTH * useTheme().contentScale * useCompactFontScale());
}

interface GlyphTileProps {
  glyph: string;
  pinyin?: string;
  caption?: string | null;
  width: number;
  emphasis?: 'normal' | 'muted' | 'highlighted';
  onPress: () => void;
}

/** A character or radical in a picker grid. */
export function GlyphTile({
  glyph,
  pinyin,
  caption,
  width,
  emphasis = 'normal',
  onPress,
}: GlyphTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      accessibilityLanguage="zh-CN"
      aria-label={[glyph, pinyin, caption].filter(Boolean).join(' ')}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, styles[pressed ? 'highlighted' : emphasis], { width }]}
    >
      {pinyin !== undefined && (
        <ThemedText variant="pinyinSmall" color="foregroundMuted" isContent isCompact>
          {pinyin}
        </ThemedText>
      )}
      <ThemedText
        variant="kaitiLarge"
        color={emphasis === 'muted' ? 'foregroundMuted' : 'foreground'}
        isContent
        isCompact
      >
        {glyph}
      </ThemedText>
      {typeof caption === 'string' && (
        <ThemedText variant="caption" color="foregroundMuted" isCompact isCentered>
          {caption}
        </ThemedText>
      )}
    </Pressable>
  );
}

interface CharacterTileProps extends Pick<GlyphTileProps, 'caption' | 'width' | 'emphasis'> {
  character: CharacterLabel;
}

/** A tile that opens a character's entry. Characters beyond level 1 are muted. */
export function CharacterTile({ character, emphasis, ...tileProps }: CharacterTileProps): ReactElement {
  const openEntry = useOpenEntry();
  return (
    <GlyphTile
      {...tileProps}
      glyph={character.char}
      pinyin={character.pinyin}
      emphasis={emphasis ?? (character.level === 1 ? 'normal' : 'muted')}
      onPress={() => openEntry(character.char, character.pinyin)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', borderRadius: CORNER_RADIUS, borderWidth: OUTLINE_WIDTH, paddingVertical: 4 },
  normal: { backgroundColor: colors.card, borderColor: colors.borderMuted },
  muted: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  highlighted: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));
