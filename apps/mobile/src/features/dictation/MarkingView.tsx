import { FlashList } from '@shopify/flash-list';
import {
  alignPinyin,
  type DictationAction,
  type DictationItem,
  isHanCharacter,
  type ReviewState,
} from '@tiantian/core';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton, PlainButton } from '../../components/buttons';
import { MascotPrompt } from '../../components/mascot/MascotPrompt';
import { FixedBody } from '../../components/Screen';
import { WrappingRow } from '../../components/Section';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { TianzigeCharacter } from '../../components/TianzigeCharacter';
import { useStrings } from '../../locales/LocaleContext';
import { CORNER_RADIUS, OUTLINE_WIDTH, TILE_GAP } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

const GRID_SIZE = 60;

interface AnswerRowProps {
  item: DictationItem;
  itemNumber: number;
  isMissed: boolean;
  onToggle: () => void;
}

function AnswerRow({ item: { headword, pinyin }, itemNumber, isMissed, onToggle }: AnswerRowProps): ReactElement {
  const styles = useStyles();
  const { contentScale } = useTheme();
  const { dictation } = useStrings();
  const characters = alignPinyin(headword, pinyin).filter(({ character }) => isHanCharacter(character));
  return (
    <PlainButton
      role="checkbox"
      aria-label={`${dictation.missed}: ${headword}`}
      aria-checked={isMissed}
      onPress={onToggle}
      style={[styles.row, isMissed && styles.missedRow]}
    >
      <ThemedText variant="label" color="foregroundMuted" isCompact>
        {itemNumber}
      </ThemedText>
      <WrappingRow style={styles.answer}>
        {characters.map(({ character, pinyin: syllable }, index) => (
          <View key={index} style={styles.character}>
            <ThemedText variant="pinyin" isContent isCompact>
              {syllable}
            </ThemedText>
            <TianzigeCharacter char={character} size={GRID_SIZE * contentScale} />
          </View>
        ))}
      </WrappingRow>
      <ThemedIcon icon={isMissed ? X : Check} color={isMissed ? 'danger' : 'success'} size={28} />
    </PlainButton>
  );
}

export function MarkingView({
  state,
  dispatch,
}: {
  state: ReviewState;
  dispatch: (action: DictationAction) => void;
}): ReactElement {
  const { dictation } = useStrings();
  return (
    <FixedBody>
      <MascotPrompt message={dictation.markingPrompt} />
      <FlashList
        data={state.items}
        renderItem={({ item, index }) => (
          <AnswerRow
            item={item}
            itemNumber={index + 1}
            isMissed={state.missedHeadwords.includes(item.headword)}
            onToggle={() => dispatch({ type: 'toggleMissed', headword: item.headword })}
          />
        )}
      />
      <ActionButton
        label={dictation.finishMarking}
        icon={Check}
        variant="primary"
        onPress={() => dispatch({ type: 'finishMarking' })}
      />
    </FixedBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.borderMuted,
    borderRadius: CORNER_RADIUS,
    borderWidth: OUTLINE_WIDTH,
    flexDirection: 'row',
    gap: 12,
    marginBottom: TILE_GAP,
    paddingHorizontal: 12,
  },
  missedRow: { backgroundColor: colors.primaryContainer, borderColor: colors.danger },
  answer: { flex: 1, gap: 4, paddingBottom: 10, paddingTop: 4 },
  character: { alignItems: 'center', justifyContent: 'flex-end' },
}));
