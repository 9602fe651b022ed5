import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStrings } from '../locales/LocaleContext';
import { useSpeech, type Utterance } from '../services/useSpeech';
import { createThemedStyles } from '../theme/ThemeContext';
import { IconButton } from './buttons';
import { PressableCard } from './OutlinedCard';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export function SpeakerButton({ utterance }: { utterance: Utterance }): ReactElement {
  const { isSpeaking, speak } = useSpeech(utterance);
  const label = useStrings().common.listen(utterance.pinyin);
  return (
    <IconButton
      label={label}
      icon={Volume2}
      color="primary"
      fill={isSpeaking ? 'primary' : undefined}
      onPress={speak}
    />
  );
}

/** A card that shows a pronunciation and plays it when pressed. */
export function PronunciationCard({
  utterance,
  style,
}: {
  utterance: Utterance;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { isSpeaking, speak } = useSpeech(utterance);
  const label = useStrings().common.listen(utterance.pinyin);
  return (
    <PressableCard aria-label={label} onPress={speak} style={[styles.card, isSpeaking && styles.speakingCard, style]}>
      <ThemedText variant="pinyinLarge" isCompact style={styles.pinyin}>
        {utterance.pinyin}
      </ThemedText>
      <ThemedIcon icon={Volume2} color="primary" fill={isSpeaking ? 'primary' : undefined} size={24} />
    </PressableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'space-between',
    minHeight: 54,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  speakingCard: { backgroundColor: colors.primaryContainer },
  pinyin: { flexShrink: 1 },
}));
