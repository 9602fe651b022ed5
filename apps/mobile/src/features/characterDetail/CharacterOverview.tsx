import type { Character, Reading, StrokeData } from '@tiantian/core';
import Brush from 'lucide-react-native/icons/brush';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { WrappingRow } from '../../components/Section';
import { PronunciationCard } from '../../components/speechButtons';
import { TianzigeGlyph } from '../../components/TianzigeCharacter';
import { useContentWidth } from '../../components/useContentWidth';
import { useScreenLimits } from '../../components/useScreenLimits';
import { useStrings } from '../../locales/LocaleContext';
import { createSyllableUtterance } from '../../services/useSpeech';
import { TILE_GAP } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const GAP = 12;
const GRID_WIDTH_FRACTION = 0.53;
const MAX_GRID_SIZE = 260;
/** At the large character size the buttons move below the grid, which grows by this factor. */
const LARGE_GRID_SCALE = 1.5;
const MIN_BUTTON_WIDTH = 134;
/** More readings than this would make the column of buttons much taller than the grid. */
const MAX_READINGS_BESIDE_GRID = 2;

interface CharacterOverviewProps {
  character: Character;
  strokeData: StrokeData | null;
  onWrite: () => void;
}

function renderReadingCards(readings: Reading[], style: ViewStyle): ReactElement[] {
  return readings.map((reading) => (
    <PronunciationCard key={reading.id} utterance={createSyllableUtterance(reading)} style={style} />
  ));
}

/** The character in its Tianzige, with a button for each reading and one for the stroke player. */
export function CharacterOverview({ character, strokeData, onWrite }: CharacterOverviewProps): ReactElement {
  const { entry } = useStrings();
  const contentWidth = useContentWidth();
  const { isNarrow } = useScreenLimits();
  const isLarge = useTheme().contentScale > 1;
  const sideGridSize = Math.min(
    contentWidth * GRID_WIDTH_FRACTION,
    contentWidth - GAP - MIN_BUTTON_WIDTH,
    MAX_GRID_SIZE,
  );
  const gridSize = Math.round(isLarge ? sideGridSize * LARGE_GRID_SCALE : sideGridSize);

  const grid = (
    <View accessible role="img" aria-label={character.char} accessibilityLanguage="zh-CN" style={styles.grid}>
      <TianzigeGlyph char={character.char} outlines={strokeData?.strokes ?? null} size={gridSize} />
    </View>
  );
  const writeButton = strokeData && (
    <ActionButton label={entry.writeIt} icon={Brush} variant="primary" style={styles.button} onPress={onWrite} />
  );
  const halfWidth = { flexGrow: 1, minWidth: Math.floor((contentWidth - TILE_GAP) / 2) };

  if (isLarge) {
    return (
      <View style={styles.overview}>
        {grid}
        <WrappingRow>
          {renderReadingCards(character.readings, halfWidth)}
          {writeButton}
        </WrappingRow>
      </View>
    );
  }
  const sideReadings = character.readings.slice(0, MAX_READINGS_BESIDE_GRID);
  const otherReadings = character.readings.slice(MAX_READINGS_BESIDE_GRID);
  const isWriteButtonBelow = isNarrow && sideReadings.length > 1;
  return (
    <View style={styles.overview}>
      <View style={styles.row}>
        {grid}
        <View style={styles.buttons}>
          {renderReadingCards(sideReadings, sideReadings.length === 1 ? styles.onlyReading : styles.button)}
          {!isWriteButtonBelow && writeButton}
        </View>
      </View>
      {otherReadings.length > 0 && <WrappingRow>{renderReadingCards(otherReadings, halfWidth)}</WrappingRow>}
      {isWriteButtonBelow && writeButton}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: GAP },
  grid: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: GAP },
  buttons: { flex: 1, gap: 10 },
  button: { flexGrow: 1 },
  onlyReading: { flexDirection: 'column', flexGrow: 4, gap: 2, justifyContent: 'center' },
});
