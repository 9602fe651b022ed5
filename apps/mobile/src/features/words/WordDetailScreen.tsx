import { alignPinyin, type CharacterSummary, type PinyinText, type Word } from '@tiantian/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CharacterLink } from '../../components/CharacterLink';
import { QueryResult } from '../../components/ContentBoundary';
import { CharacterRow } from '../../components/entryRows';
import { RowGroup } from '../../components/GroupedList';
import { MascotPrompt } from '../../components/mascot/MascotPrompt';
import { ContentCard } from '../../components/OutlinedCard';
import { RubyText } from '../../components/RubyText';
import { SaveActions } from '../../components/saving/SaveActions';
import { ScrollBody, StackScreen } from '../../components/Screen';
import { Section, WrappingRow } from '../../components/Section';
import { PronunciationCard } from '../../components/speechButtons';
import { StatusView } from '../../components/StatusView';
import { ThemedText } from '../../components/ThemedText';
import { useContentWidth } from '../../components/useContentWidth';
import type { RootScreenProps } from '../../components/useRootNavigation';
import { WordChip } from '../../components/WordChip';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { useAutoplay } from '../../services/useSpeech';
import { SCREEN_PADDING, TILE_GAP } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { splitWordIntoRows } from './splitWordIntoRows';

const MAX_GRID_SIZE = 120;

interface WordPage {
  pronunciations: Word[];
  characters: CharacterSummary[];
}

function CharacterGrids({ word, pinyin }: Word): ReactElement {
  const rows = splitWordIntoRows(alignPinyin(word, pinyin));
  const columnCount = Math.max(...rows.map((row) => row.length));
  const fittingSize = Math.floor((useContentWidth() + TILE_GAP) / columnCount) - TILE_GAP;
  const size = Math.min(fittingSize, MAX_GRID_SIZE * useTheme().contentScale);
  return (
    <View style={styles.grids}>
      {rows.map((row, rowIndex) => (
        <WrappingRow key={rowIndex}>
          {row.map(({ character, pinyin: syllable }, index) => (
            <CharacterLink key={index} char={character} pinyin={syllable} size={size} />
          ))}
        </WrappingRow>
      ))}
    </View>
  );
}

function SentenceSection({
  sentence,
  ...heading
}: {
  title: string;
  action?: ReactNode;
  sentence: PinyinText | null;
}): ReactNode {
  if (!sentence) return null;
  return (
    <Section {...heading}>
      <ContentCard>
        <RubyText {...sentence} />
      </ContentCard>
    </Section>
  );
}

function RelatedWordSection({ title, words }: { title: string; words: PinyinText[] }): ReactNode {
  if (words.length === 0) return null;
  return (
    <Section title={title}>
      <WrappingRow>
        {words.map((word) => (
          <WordChip key={word.text} {...word} />
        ))}
      </WrappingRow>
    </Section>
  );
}

function WordBody({ pronunciations, characters }: WordPage): ReactElement {
  const { word: strings } = useStrings();
  useAutoplay(pronunciations[0]);
  return (
    <ScrollBody>
      {pronunciations.map((word) => (
        <Fragment key={word.pinyin}>
          <CharacterGrids {...word} />
          <PronunciationCard utterance={word} style={styles.pronunciation} />
          {!word.meaning && <MascotPrompt message={strings.noMeaning} pose="notFound" />}
          <SentenceSection
            title={strings.meaning}
            action={word.isIdiom && <Badge text={strings.idiom} />}
            sentence={word.meaning}
          />
          <SentenceSection title={strings.example} sentence={word.example} />
          <RelatedWordSection title={strings.synonyms} words={word.synonyms} />
          <RelatedWordSection title={strings.antonyms} words={word.antonyms} />
        </Fragment>
      ))}
      <View style={styles.characters}>
        <RowGroup title={strings.characterMeanings}>
          {characters.map((summary) => (
            <CharacterRow key={summary.id} summary={summary} />
          ))}
        </RowGroup>
      </View>
    </ScrollBody>
  );
}

async function loadWordPage({ repo }: Content, word: string): Promise<WordPage> {
  const [pronunciations, characters] = await Promise.all([repo.getWords([word]), repo.listWordCharacters(word)]);
  return { pronunciations, characters };
}

export function WordDetailScreen({ route }: RootScreenProps<'WordDetail'>): ReactElement {
  const { word } = route.params;
  const { failures } = useStrings();
  const query = useContentQuery(loadWordPage, word);
  return (
    <StackScreen title={<ThemedText variant="kaiti">{word}</ThemedText>} actions={<SaveActions headword={word} />}>
      <QueryResult query={query}>
        {(page) =>
          page.pronunciations.length > 0 ? (
            <WordBody {...page} />
          ) : (
            <StatusView pose="notFound" title={failures.entryMissing} />
          )
        }
      </QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  grids: { alignItems: 'center', gap: TILE_GAP, paddingVertical: 4 },
  pronunciation: { gap: 12, justifyContent: 'center' },
  characters: { marginHorizontal: -SCREEN_PADDING },
});
