import type { CharacterSummary, WordSummary } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '../locales/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { LinkRow, type LinkRowProps } from './GroupedList';
import { ThemedText } from './ThemedText';
import { TianzigeCharacter, TianzigeGlyph } from './TianzigeCharacter';
import { useOpenEntry } from './useRootNavigation';

const GRID_SIZE = 56;

export function CharacterRow({ summary, ...rowProps }: LinkRowProps & { summary: CharacterSummary }): ReactElement {
  const { char, pinyin, hintWord, firstSense, outlines } = summary;
  const size = GRID_SIZE * useTheme().contentScale;
  const strings = useStrings();
  const openEntry = useOpenEntry();
  return (
    <LinkRow
      {...rowProps}
      aria-label={`${char} ${pinyin}`}
      accessibilityLanguage="zh-CN"
      accessibilityHint={firstSense ?? undefined}
      onPress={() => openEntry(char, pinyin)}
    >
      {outlines === undefined ? (
        <TianzigeCharacter char={char} size={size} />
      ) : (
        <TianzigeGlyph char={char} size={size} outlines={outlines} />
      )}
      <View style={[styles.texts, { minHeight: size }]}>
        <View style={styles.firstLine}>
          <ThemedText variant="pinyinBold" color="primary" isContent>
            {pinyin}
          </ThemedText>
          <ThemedText variant="kaiti" isContent>
            {hintWord}
          </ThemedText>
        </View>
        <ThemedText variant="detail" color="foregroundMuted" isContent numberOfLines={2}>
          {firstSense ?? strings.entry.noDefinition}
        </ThemedText>
      </View>
    </LinkRow>
  );
}

export function WordRow({ summary, ...rowProps }: LinkRowProps & { summary: WordSummary }): ReactElement {
  const { word, pinyin, meaning } = summary;
  const openEntry = useOpenEntry();
  return (
    <LinkRow
      {...rowProps}
      aria-label={`${word} ${pinyin}`}
      accessibilityLanguage="zh-CN"
      accessibilityHint={meaning ?? undefined}
      onPress={() => openEntry(word)}
    >
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <ThemedText variant="kaitiMedium" isContent>
            {word}
          </ThemedText>
          <ThemedText variant="pinyin" color="primary" isContent>
            {pinyin}
          </ThemedText>
        </View>
        {meaning !== null && (
          <ThemedText variant="detail" color="foregroundMuted" isContent numberOfLines={2}>
            {meaning}
          </ThemedText>
        )}
      </View>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'center', marginVertical: 4 },
  firstLine: { alignItems: 'center', columnGap: 10, flexDirection: 'row', flexWrap: 'wrap' },
});
