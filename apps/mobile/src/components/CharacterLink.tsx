import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlainButton } from './buttons';
import { ThemedText } from './ThemedText';
import { TianzigeCharacter } from './TianzigeCharacter';
import { useOpenEntry } from './useRootNavigation';

interface CharacterLinkProps {
  char: string;
  pinyin?: string;
  size: number;
}

/** A character in a Tianzige that opens its entry. */
export const CharacterLink = memo(function CharacterLink({
  char,
  pinyin = '',
  size,
}: CharacterLinkProps): ReactElement {
  const openEntry = useOpenEntry();
  return (
    <PlainButton
      accessibilityLanguage="zh-CN"
      aria-label={`${char} ${pinyin}`.trim()}
      onPress={() => openEntry(char, pinyin)}
      style={styles.link}
    >
      {pinyin !== '' && (
        <ThemedText variant="pinyin" isContent isCompact>
          {pinyin}
        </ThemedText>
      )}
      <TianzigeCharacter char={char} size={size} />
    </PlainButton>
  );
});

const styles = StyleSheet.create({ link: { alignItems: 'center', justifyContent: 'flex-end' } });
