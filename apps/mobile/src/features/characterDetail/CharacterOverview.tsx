import type { Character, StrokeData } from '@tiantian/core';
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { WrappingRow } from '../../components/Section';
import { PronunciationCard } from '../../components/speechButtons';
import { TianzigeGlyph } from '../../components/TianzigeCharacter';
import { useContentWidth } from '../../components/useContentWidth';
import { useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { createSyllableUtterance } from '../../services/useSpeech';
import { useTheme } from '../../theme/ThemeContext';

const GAP = 12;
const MAX_GRID_SIZE = 260;
const MIN_BUTTON_WIDTH = 134;
/** More readings than this would make the column of buttons much taller than the grid. */
const MAX_READINGS_BESIDE_GRID = 2;

/** The character in its Tianzige, with a button for each reading and one for the stroke player. */
export function CharacterOverview({
  character,
  strokeData,
}: {
  character: Character;
  strokeData: StrokeData | null;
}): ReactElement {
  const { entry } = useStrings();
  const navigation = useRootNavigation();
  const contentWidth = useContentWidth();
  const preferredSize = Math.min(contentWidth * 0.53, MAX_GRID_SIZE) * useTheme().contentScale;
  const gridSize = Math.round(Math.min(preferredSize, contentWidth - GAP - MIN_BUTTON_WIDTH));
  const readingCards = character.readings.map((reading) => (
    <PronunciationCard
      key={reading.id}
      utterance={createSyllableUtterance(reading)}
      style={[styles.button, character.readings.length === 1 && styles.onlyReading]}
    />
  ));

  return (
    <View style={styles.overview}>
      <View style={styles.row}>
        <View accessible role="img" aria-label={character.char} accessibilityLanguage="zh-CN">
          <TianzigeGlyph char={character.char} outlines={strokeData?.strokes ?? null} size={gridSize} />
        </View>
        <View style={styles.buttons}>
          {readingCards.slice(0, MAX_READINGS_BESIDE_GRID)}
          {strokeData && (
            <ActionButton
              label={entry.writeIt}
              icon={Brush}
              variant="primary"
              style={styles.button}
              onPress={() => navigation.navigate('StrokePlayer', { charId: character.id })}
            />
          )}
        </View>
      </View>
      {readingCards.length > MAX_READINGS_BESIDE_GRID && (
        <WrappingRow>{readingCards.slice(MAX_READINGS_BESIDE_GRID)}</WrappingRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  buttons: { flex: 1, gap: 10 },
  button: { flexGrow: 1 },
  onlyReading: { flexDirection: 'column', flexGrow: 4, gap: 2, justifyContent: 'center' },
});
