import { type DictationItem, shuffleItems } from '@tiantian/core';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { Checkbox } from '../../components/Checkbox';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Mascot } from '../../components/mascot/Mascot';
import { ScrollBody } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { ThemedText } from '../../components/ThemedText';
import { useScreenLimits } from '../../components/useScreenLimits';
import { useStrings } from '../../locales/LocaleContext';
import { useServices } from '../../services/ServicesContext';

interface SetupViewProps {
  items: DictationItem[];
  paceControl: ReactElement;
  onStart: (items: DictationItem[]) => void;
}

export function SetupView({ items, paceControl, onStart }: SetupViewProps): ReactElement {
  const { dictation, notices } = useStrings();
  const { isShort } = useScreenLimits();
  const { device } = useServices();
  const [isShuffled, setIsShuffled] = useState(false);
  const [isMuteHintVisible, setIsMuteHintVisible] = useState(false);
  const audibleItems = items.filter(({ phrases }) => phrases.length > 0);
  const skippedHeadwords = items.filter(({ phrases }) => phrases.length === 0).map(({ headword }) => headword);

  async function startDictation(): Promise<void> {
    // A second press starts regardless, since headphones can play while the device reports that it is muted.
    if (!isMuteHintVisible && (await device.muteDetector.isMuted())) return setIsMuteHintVisible(true);
    onStart(isShuffled ? shuffleItems(audibleItems, Math.random) : audibleItems);
  }

  if (audibleItems.length === 0) return <StatusView pose="notFound" title={dictation.nothingToRead} />;
  return (
    <ScrollBody>
      <View style={styles.introduction}>
        <Mascot pose="idle" size={isShort ? 72 : 120} />
        <ThemedText variant="kaitiMedium" isCentered>
          {dictation.readyPrompt}
        </ThemedText>
        <ThemedText color="foregroundMuted" isCentered>
          {dictation.intro(audibleItems.length)}
        </ThemedText>
        {skippedHeadwords.length > 0 && (
          <ThemedText variant="detail" color="foregroundMuted" isCentered>
            {dictation.skipped(skippedHeadwords.join('、'))}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="label">{dictation.pace}</ThemedText>
      {paceControl}
      <Checkbox label={dictation.shuffle} isChecked={isShuffled} onToggle={() => setIsShuffled(!isShuffled)} />
      {isMuteHintVisible && <ErrorMessage message={notices.deviceMuted} />}
      <ActionButton label={dictation.start} icon={Play} variant="primary" onPress={() => void startDictation()} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', flexGrow: 1, gap: 10, justifyContent: 'center' },
});
