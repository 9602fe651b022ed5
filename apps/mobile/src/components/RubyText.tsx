import { alignPinyin, type AnnotatedCharacter, type PinyinText } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserState } from '../services/ServicesContext';
import type { ColorToken } from '../theme/palettes';
import { groupLineUnits } from './groupLineUnits';
import { ThemedText } from './ThemedText';

/** One character with its pinyin above it. An entry has hundreds, so each is a single native text of two lines. */
export function RubyCharacter({ character, pinyin, color }: AnnotatedCharacter & { color?: ColorToken }): ReactElement {
  const baseText = (
    <ThemedText variant="kaiti" color={color} isContent>
      {character}
    </ThemedText>
  );
  if (pinyin === '') return baseText;
  return (
    <ThemedText variant="pinyinSmall" color="foregroundMuted" isContent style={styles.annotated}>
      {`${pinyin}\n`}
      {baseText}
    </ThemedText>
  );
}

function renderLineUnit(unit: AnnotatedCharacter[], unitIndex: number): ReactElement | ReactElement[] {
  const characters = unit.map((annotated, index) => <RubyCharacter key={index} {...annotated} />);
  if (unit.length === 1) return characters;
  return (
    <View key={unitIndex} style={styles.unit}>
      {characters}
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
      {groupLineUnits(alignPinyin(text, pinyin)).map(renderLineUnit)}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { alignItems: 'flex-end', flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  unit: { alignItems: 'flex-end', flexDirection: 'row' },
  annotated: { minWidth: 28, paddingHorizontal: 3, textAlign: 'center' },
});
