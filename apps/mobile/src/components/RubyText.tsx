import { alignPinyin, type AnnotatedCharacter, type PinyinText } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserState } from '../services/ServicesContext';
import type { ColorToken } from '../theme/palettes';
import { groupLineUnits } from './groupLineUnits';
import { ThemedText } from './ThemedText';

/** One character with its pinyin above it. */
export function RubyCharacter({ character, pinyin, color }: AnnotatedCharacter & { color?: ColorToken }): ReactElement {
  return (
    <View style={pinyin === '' ? styles.bareCell : styles.cell}>
      {pinyin !== '' && (
        <ThemedText variant="pinyinSmall" color="foregroundMuted" isContent>
          {pinyin}
        </ThemedText>
      )}
      <ThemedText variant="kaiti" color={color} isContent>
        {character}
      </ThemedText>
    </View>
  );
}

/** A sentence of dictionary content, with pinyin above each character unless the user turned that off. */
export function RubyText({ text, pinyin }: PinyinText): ReactElement {
  const showPinyin = useUserState((state) => state.settings.showDefinitionPinyin);
  if (!showPinyin) {
    return (
      <ThemedText variant="kaiti" isContent accessibilityLanguage="zh-CN">
        {text}
      </ThemedText>
    );
  }
  return (
    <View accessible aria-label={text} accessibilityLanguage="zh-CN" style={styles.paragraph}>
      {groupLineUnits(alignPinyin(text, pinyin)).map((unit, unitIndex) => (
        <View key={unitIndex} style={styles.unit}>
          {unit.map((annotated, index) => (
            <RubyCharacter key={index} {...annotated} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  unit: { flexDirection: 'row' },
  cell: { alignItems: 'center', justifyContent: 'flex-end', minWidth: 28, paddingHorizontal: 2 },
  bareCell: { justifyContent: 'flex-end' },
});
