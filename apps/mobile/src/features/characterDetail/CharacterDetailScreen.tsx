import { addRecentItem } from '@tiantian/core';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { BannerCard } from '../../components/BannerCard';
import { TextButton } from '../../components/buttons';
import { QueryResult } from '../../components/ContentBoundary';
import { IncrementalColumn } from '../../components/IncrementalColumn';
import { SaveActions } from '../../components/saving/SaveActions';
import { ScrollBody, StackScreen } from '../../components/Screen';
import { SectionHeading } from '../../components/Section';
import { StatusView } from '../../components/StatusView';
import { ThemedText } from '../../components/ThemedText';
import { type RootScreenProps, useOpenEntry, useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { useContentQuery } from '../../services/useContentQuery';
import { useSendFeedback } from '../../services/useSendFeedback';
import { createSyllableUtterance, useAutoplay } from '../../services/useSpeech';
import { SECTION_GAP } from '../../theme/metrics';
import { AnswerCard } from './AnswerCard';
import { CharacterOverview } from './CharacterOverview';
import { EtymologySection } from './EtymologySection';
import { type Entry, loadEntry } from './loadEntry';
import { CharacterSection, CompoundSection } from './RelatedSections';
import { renderDefinitions } from './renderDefinitions';
import { StrokeOrderSection } from './StrokeOrderSection';

function EntryBody({ foundPinyin, ...props }: Entry & { foundPinyin: string | undefined }): ReactElement {
  const { character, strokeData, compounds, similarCharacters, homophones } = props;
  const { entry } = useStrings();
  const { userStore } = useServices();
  const navigation = useRootNavigation();
  const openEntry = useOpenEntry();
  const sendFeedback = useSendFeedback();

  const reading = character.readings.find(({ pinyin }) => pinyin === foundPinyin) ?? character.readings[0];

  function openPlayer(): void {
    if (reading)
      navigation.navigate('StrokePlayer', {
        charId: character.id,
        pinyin: reading.pinyin,
        audioFile: reading.audioFile,
      });
  }

  useAutoplay(reading && createSyllableUtterance(reading));
  useEffect(() => {
    userStore.update('recentItems', (items) => addRecentItem(items, character.id, new Date()));
  }, [userStore, character.id]);

  return (
    <ScrollBody>
      <IncrementalColumn>
        <View style={styles.summary}>
          <CharacterOverview character={character} strokeData={strokeData} onWrite={openPlayer} />
          {character.standardForms.map(({ char, kind }) => (
            <BannerCard
              key={char}
              char={char}
              title={entry.standardForm[kind](char)}
              hint={entry.standardFormHint}
              background="pinyinModeContainer"
              onPress={() => openEntry(char)}
            />
          ))}
          <AnswerCard character={character} />
          <StrokeOrderSection strokeSequence={character.strokeSequence} strokeData={strokeData} />
          <SectionHeading title={entry.meanings} />
        </View>
        {renderDefinitions(character)}
        <CompoundSection character={character} kind="words" compounds={compounds.filter(({ isIdiom }) => !isIdiom)} />
        <CompoundSection character={character} kind="idioms" compounds={compounds.filter(({ isIdiom }) => isIdiom)} />
        <CharacterSection title={entry.similarCharacters} characters={similarCharacters} />
        <CharacterSection title={entry.homophones} characters={homophones} />
        {character.etymology && <EtymologySection char={character.char} etymology={character.etymology} />}
        <TextButton
          label={entry.reportError}
          icon={Mail}
          color="foregroundMuted"
          onPress={() => void sendFeedback(character.id)}
          style={styles.reportButton}
        />
      </IncrementalColumn>
    </ScrollBody>
  );
}

/** Holds the query, so that its result does not render the screen's header again. */
function EntryLoader({ charId, pinyin }: RootScreenProps<'CharacterDetail'>['route']['params']): ReactElement {
  const { failures } = useStrings();
  const query = useContentQuery(loadEntry, charId);
  return (
    <QueryResult query={query}>
      {(entry) =>
        entry ? (
          <EntryBody {...entry} foundPinyin={pinyin} />
        ) : (
          <StatusView pose="notFound" title={failures.entryMissing} />
        )
      }
    </QueryResult>
  );
}

export function CharacterDetailScreen({ route }: RootScreenProps<'CharacterDetail'>): ReactElement {
  const char = String.fromCodePoint(route.params.charId);
  return (
    <StackScreen title={<ThemedText variant="kaiti">{char}</ThemedText>} actions={<SaveActions headword={char} />}>
      <EntryLoader {...route.params} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SECTION_GAP }, reportButton: { marginTop: SECTION_GAP } });
