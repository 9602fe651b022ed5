import { type CharacterLabel, formatSyllable, parseSyllable, type Tone } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryResult } from '../../../components/ContentBoundary';
import { StackScreen } from '../../../components/Screen';
import { SpeakerButton } from '../../../components/speechButtons';
import { ThemedText } from '../../../components/ThemedText';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import type { Content } from '../../../services/createContentStore';
import { useContent, useContentQuery } from '../../../services/useContentQuery';
import { createSyllableUtterance } from '../../../services/useSpeech';
import { renderCharacterTile, useRareCharacterFilter } from './characterGrid';
import { groupIntoSections } from './gridRows';
import { SectionedGrid } from './SectionedGrid';

interface ToneGroupsProps {
  pinyinPlain: string;
  initialTone: Tone | undefined;
  characters: CharacterLabel[];
}

function getTone({ pinyin }: CharacterLabel): Tone {
  return parseSyllable(pinyin).tone;
}

function ToneGroups({ pinyinPlain, initialTone, characters }: ToneGroupsProps): ReactElement {
  const { browse } = useStrings();
  const { syllables } = useContent();
  const { visibleCharacters, toggle } = useRareCharacterFilter(characters);
  const getPinyin = (tone: Tone): string => formatSyllable({ plain: pinyinPlain, tone });

  function renderHeader(tone: Tone): ReactElement {
    const pinyin = getPinyin(tone);
    const audioFile = syllables.find((syllable) => syllable.pinyin === pinyin)?.audioFile ?? null;
    return (
      <View style={styles.header}>
        <ThemedText role="heading" variant="pinyinLarge" color="primary" isCompact>
          {pinyin}
        </ThemedText>
        <SpeakerButton utterance={createSyllableUtterance({ pinyin, audioFile })} />
        <ThemedText variant="detail" color="foregroundMuted" isCompact style={styles.toneName}>
          {browse.tones[tone]}
        </ThemedText>
        {toggle}
      </View>
    );
  }

  return (
    <SectionedGrid
      sections={groupIntoSections(visibleCharacters, getTone)}
      renderHeader={renderHeader}
      renderTile={renderCharacterTile}
      jumpBar={{ getText: getPinyin, getLabel: getPinyin, variant: 'pinyinBold' }}
      initialSectionKey={initialTone}
    />
  );
}

function loadCharacters({ repo }: Content, pinyinPlain: string): Promise<CharacterLabel[]> {
  return repo.bySyllable(pinyinPlain);
}

export function SyllableCharactersScreen({ route }: RootScreenProps<'SyllableCharacters'>): ReactElement {
  const { pinyinPlain, tone } = route.params;
  const query = useContentQuery(loadCharacters, pinyinPlain);
  return (
    <StackScreen title={<ThemedText variant="pinyinBold">{pinyinPlain}</ThemedText>}>
      <QueryResult query={query}>
        {(characters) => <ToneGroups pinyinPlain={pinyinPlain} initialTone={tone} characters={characters} />}
      </QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', flexDirection: 'row' }, toneName: { flex: 1 } });
