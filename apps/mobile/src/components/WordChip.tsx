import { alignPinyin, isHanCharacter, type PinyinText } from '@tiantian/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStrings } from '../locales/LocaleContext';
import { CORNER_RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { PlainButton } from './buttons';
import { Chevron } from './Chevron';
import { RubyCharacter } from './RubyText';
import { useOpenEntry } from './useRootNavigation';
import { useScreenLimits } from './useScreenLimits';

/** The minimum touch target on iOS. With more, two short words would not fit a line of a 360-point phone. */
const CELL_WIDTH = 44;

interface WordChipProps extends PinyinText {
  /** The character whose page shows the chip. It is highlighted, and opens the word since its own page is open. */
  headword?: string;
}

/** A word whose characters open their entries, followed by an arrow that opens the word's page. */
export function WordChip({ text, pinyin, headword }: WordChipProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings();
  const openEntry = useOpenEntry();
  const { isNarrow } = useScreenLimits();
  return (
    <View style={styles.chip}>
      <View style={styles.characters}>
        {alignPinyin(text, pinyin).map(({ character, pinyin: syllable }, index) => (
          <PlainButton
            key={index}
            aria-label={`${character} ${syllable}`}
            accessibilityLanguage="zh-CN"
            disabled={!isHanCharacter(character)}
            onPress={() => openEntry(character === headword ? text : character, syllable)}
            style={styles.character}
          >
            <RubyCharacter
              character={character}
              pinyin={syllable}
              color={character === headword ? 'primary' : 'foreground'}
            />
          </PlainButton>
        ))}
      </View>
      <PlainButton
        aria-label={strings.word.open(text)}
        onPress={() => openEntry(text)}
        style={[styles.arrow, isNarrow && styles.narrowArrow]}
      >
        <Chevron />
      </PlainButton>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: { backgroundColor: colors.wordChip, borderRadius: CORNER_RADIUS, flexDirection: 'row', maxWidth: '100%' },
  characters: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
  character: { alignItems: 'center', justifyContent: 'flex-end', minWidth: CELL_WIDTH, paddingVertical: 3 },
  arrow: {
    alignItems: 'center',
    borderLeftColor: colors.card,
    borderLeftWidth: 1,
    justifyContent: 'center',
    width: CELL_WIDTH,
  },
  narrowArrow: { width: 36 },
}));
