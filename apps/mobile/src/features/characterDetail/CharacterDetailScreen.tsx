import { addRecentItem } from '@tiantian/core';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useEffect } from 'react';

import { BannerCard } from '../../components/BannerCard';
import { TextButton } from '../../components/buttons';
import { QueryResult } from '../../components/ContentBoundary';
import { Deferred } from '../../components/Deferred';
import { SaveActions } from '../../components/saving/SaveActions';
import { ScrollBody, StackScreen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { ThemedText } from '../../components/ThemedText';
import { type RootScreenProps, useOpenEntry, useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { useContentQuery } from '../../services/useContentQuery';
import { useSendFeedback } from '../../services/useSendFeedback';
import { createSyllableUtterance, useAutoplay } from '../../services/useSpeech';
import { AnswerCard } from './AnswerCard';
import { CharacterOverview } from './CharacterOverview';
import { DefinitionSection } from './DefinitionSection';
import { EtymologySection } from './EtymologySection';
import { type Entry, loadEntry } from './loadEntry';
import { RelatedSections } from './RelatedSections';
import { StrokeOrderSection } from './StrokeOrderSection';

function EntryBody({ foundPinyin, ...props }: Entry & { foundPinyin: string | undefined }): ReactElement {
  const { character, strokeData } = props;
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
      <DefinitionSection character={character} />
      <Deferred>
        <RelatedSections {...props} />
        {character.etymology && <EtymologySection char={character.char} etymology={character.etymology} />}
        <TextButton
          label={entry.reportError}
          icon={Mail}
          color="foregroundMuted"
          onPress={() => void sendFeedback(character.id)}
        />
      </Deferred>
    </ScrollBody>
  );
}

export function CharacterDetailScreen({ route }: RootScreenProps<'CharacterDetail'>): ReactElement {
  const { failures } = useStrings();
  const char = String.fromCodePoint(route.params.charId);
  const query = useContentQuery(loadEntry, route.params.charId);
  return (
    <StackScreen title={<ThemedText variant="kaiti">{char}</ThemedText>} actions={<SaveActions headword={char} />}>
      <QueryResult query={query}>
        {(entry) =>
          entry ? (
            <EntryBody {...entry} foundPinyin={route.params.pinyin} />
          ) : (
            <StatusView pose="notFound" title={failures.entryMissing} />
          )
        }
      </QueryResult>
    </StackScreen>
  );
}
