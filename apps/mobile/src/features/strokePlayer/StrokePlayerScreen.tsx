import type { PracticeMode, Reading, StrokeData } from '@tiantian/core';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { QueryResult } from '../../components/ContentBoundary';
import { StackScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SpeakerButton } from '../../components/speechButtons';
import { ThemedText } from '../../components/ThemedText';
import type { RootScreenProps } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { createSyllableUtterance } from '../../services/useSpeech';
import { SCREEN_PADDING } from '../../theme/metrics';
import { PlaybackView } from './PlaybackView';
import { PracticeView } from './PracticeView';

const MODE_ICONS = { watch: Eye, trace: Pointer, recall: Pencil };

async function loadPlayerData(
  { repo }: Content,
  charId: number,
): Promise<{ reading: Reading; strokeData: StrokeData }> {
  const [character, strokeData] = await Promise.all([repo.getCharacter(charId), repo.getStrokes(charId)]);
  const reading = character?.readings[0];
  if (!reading || !strokeData) throw new Error(`charId ${charId} has no reading or no stroke data`);
  return { reading, strokeData };
}

export function StrokePlayerScreen({ route }: RootScreenProps<'StrokePlayer'>): ReactElement {
  const { player, entry } = useStrings();
  const [mode, setMode] = useState<'watch' | PracticeMode>('watch');
  const query = useContentQuery(loadPlayerData, route.params.charId);
  const reading = query.status === 'ready' ? query.data.reading : null;
  const title = (
    <>
      <ThemedText variant="kaiti">{String.fromCodePoint(route.params.charId)}</ThemedText>{' '}
      <ThemedText variant="pinyinBold">{reading?.pinyin}</ThemedText>
    </>
  );
  return (
    <StackScreen title={title} actions={reading && <SpeakerButton utterance={createSyllableUtterance(reading)} />}>
      <SegmentedControl
        label={entry.writeIt}
        options={player.modes}
        icons={MODE_ICONS}
        value={mode}
        onChange={setMode}
        style={styles.modes}
      />
      <QueryResult query={query}>
        {({ strokeData }) =>
          mode === 'watch' ? (
            <PlaybackView strokeData={strokeData} />
          ) : (
            <PracticeView key={mode} mode={mode} strokeData={strokeData} />
          )
        }
      </QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ modes: { marginHorizontal: SCREEN_PADDING, marginTop: 12 } });
