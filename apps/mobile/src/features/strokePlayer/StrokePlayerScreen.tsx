import type { PracticeMode, StrokeData } from '@tiantian/core';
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

async function loadStrokeData({ repo }: Content, charId: number): Promise<StrokeData> {
  const strokeData = await repo.getStrokes(charId);
  if (!strokeData) throw new Error(`charId ${charId} has no stroke data`);
  return strokeData;
}

export function StrokePlayerScreen({ route }: RootScreenProps<'StrokePlayer'>): ReactElement {
  const { player, entry } = useStrings();
  const [mode, setMode] = useState<'watch' | PracticeMode>('watch');
  const query = useContentQuery(loadStrokeData, route.params.charId);
  const title = (
    <>
      {mode !== 'recall' && <ThemedText variant="kaiti">{String.fromCodePoint(route.params.charId)}</ThemedText>}{' '}
      <ThemedText variant="pinyinBold">{route.params.pinyin}</ThemedText>
    </>
  );
  return (
    <StackScreen title={title} actions={<SpeakerButton utterance={createSyllableUtterance(route.params)} />}>
      <SegmentedControl
        label={entry.writeIt}
        options={player.modes}
        icons={MODE_ICONS}
        value={mode}
        onChange={setMode}
        style={styles.modes}
      />
      <QueryResult query={query}>
        {(strokeData) =>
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
