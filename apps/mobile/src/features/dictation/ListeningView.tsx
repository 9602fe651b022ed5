import { type DictationAction, type ListeningState, listHanCharacters } from '@tiantian/core';
import { useKeepAwake } from 'expo-keep-awake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ControlButton } from '../../components/ControlButton';
import { Mascot } from '../../components/mascot/Mascot';
import { ContentCard } from '../../components/OutlinedCard';
import { ScrollBody } from '../../components/Screen';
import { WrappingRow } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { Tianzige } from '../../components/Tianzige';
import { useScreenLimits } from '../../components/useScreenLimits';
import { useStrings } from '../../locales/LocaleContext';
import { createThemedStyles } from '../../theme/ThemeContext';

const POSE_BY_STATUS = { speaking: 'speaking', waiting: 'idle', paused: 'blink' } as const;

interface ListeningViewProps {
  state: ListeningState;
  dispatch: (action: DictationAction) => void;
  paceControl: ReactElement;
}

/** Shows one empty Tianzige for each character of the item that is being dictated. */
export function ListeningView({
  state: { status, items, itemIndex },
  dispatch,
  paceControl,
}: ListeningViewProps): ReactElement {
  const styles = useStyles();
  const { dictation, player } = useStrings();
  const { isShort } = useScreenLimits();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const characters = listHanCharacters(items[itemIndex]?.headword ?? '');
  const isPaused = status === 'paused';
  const isLastItem = itemIndex === items.length - 1;

  return (
    <ScrollBody>
      <ThemedText variant="display" isCentered>
        {dictation.progress(itemIndex + 1, items.length)}
      </ThemedText>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${(100 * (itemIndex + 1)) / items.length}%` }]} />
      </View>
      <ContentCard style={styles.card}>
        <Mascot pose={POSE_BY_STATUS[status]} size={isShort ? 72 : 96} />
        <ThemedText variant="kaitiMedium" isCentered>
          {dictation.statuses[status]}
        </ThemedText>
        <WrappingRow style={styles.grids}>
          {characters.map((_, index) => (
            <Tianzige key={index} size={isShort || characters.length > 2 ? 56 : 104} />
          ))}
        </WrappingRow>
      </ContentCard>
      <View style={styles.controls}>
        <ControlButton label={dictation.repeat} icon={Volume2} onPress={() => dispatch({ type: 'repeat' })} />
        <ControlButton
          label={isPaused ? dictation.resume : player.pause}
          icon={isPaused ? Play : Pause}
          isPrimary
          onPress={() => dispatch({ type: isPaused ? 'repeat' : 'pause' })}
        />
        <ControlButton
          label={isLastItem ? dictation.showAnswers : dictation.next}
          icon={isLastItem ? ListChecks : SkipForward}
          onPress={() => dispatch({ type: 'next' })}
        />
      </View>
      {paceControl}
    </ScrollBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progressTrack: { backgroundColor: colors.divider, borderRadius: 4, height: 8 },
  progressFill: { backgroundColor: colors.primary, borderRadius: 4, height: '100%' },
  card: { alignItems: 'center', flexGrow: 1, gap: 14, justifyContent: 'center', marginVertical: 4, padding: 14 },
  grids: { justifyContent: 'center' },
  controls: { flexDirection: 'row', gap: 10 },
}));
