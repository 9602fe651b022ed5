import { MAX_QUERY_LENGTH, PRELOADED_OUTLINE_COUNT } from '@tiantian/core';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { QueryResult } from '../../../components/ContentBoundary';
import { CharacterRow, WordRow } from '../../../components/entryRows';
import { GroupTitle, RowSeparator } from '../../../components/GroupedList';
import { PressableCard } from '../../../components/OutlinedCard';
import { WrappingRow } from '../../../components/Section';
import { StatusView } from '../../../components/StatusView';
import { ThemedText } from '../../../components/ThemedText';
import { useStrings } from '../../../locales/LocaleContext';
import { useContentQuery } from '../../../services/useContentQuery';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../../theme/metrics';
import { loadResultPage, type ResultItem, type ResultPage } from './loadResultPage';

/** The rows that fit above the keyboard. They render first, with their glyphs; the others follow. */
const FIRST_ROW_COUNT = PRELOADED_OUTLINE_COUNT;

interface CompletionProps {
  onComplete: (syllable: string) => void;
}

/** Memoised, because FlatList calls `renderItem` for every mounted row whenever it adds a batch. */
const ResultRow = memo(function ResultRow({ item }: { item: ResultItem }): ReactElement {
  if (item.type === 'title') return <SectionTitle section={item.section} />;
  return (
    <>
      {item.type === 'character' ? <CharacterRow summary={item.summary} /> : <WordRow summary={item.summary} />}
      <RowSeparator />
    </>
  );
});

function SectionTitle({ section }: Omit<Extract<ResultItem, { type: 'title' }>, 'type'>): ReactElement {
  return <GroupTitle title={useStrings().search[section]} />;
}

function Completions({ syllables, onComplete }: CompletionProps & { syllables: string[] }): ReactElement {
  const { search } = useStrings();
  return (
    <>
      <ThemedText variant="label">{search.completions}</ThemedText>
      <WrappingRow style={styles.completions}>
        {syllables.map((syllable) => (
          <PressableCard key={syllable} onPress={() => onComplete(syllable)} style={styles.completion}>
            <ThemedText variant="pinyinBold">{syllable}</ThemedText>
          </PressableCard>
        ))}
      </WrappingRow>
    </>
  );
}

/** Memoised, so that a keystroke does not render the previous results again. */
const Results = memo(function Results({ page, onComplete }: CompletionProps & { page: ResultPage }): ReactNode {
  const { search } = useStrings();
  const [hasScrolled, setHasScrolled] = useState(false);
  const { items, queryKind, completions, isTruncated } = page;

  if (queryKind === 'empty') return null;
  if (queryKind === 'tooLong')
    return (
      <StatusView pose="notFound" title={search.tooLong} hint={search.tooLongHint(MAX_QUERY_LENGTH)} isTopAligned />
    );
  if (items.length === 0 && completions.length === 0) {
    return <StatusView pose="notFound" title={search.noMatch} hint={search.noMatchHint} isTopAligned />;
  }
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <ResultRow item={item} />}
      initialNumToRender={FIRST_ROW_COUNT}
      maxToRenderPerBatch={FIRST_ROW_COUNT}
      // Rows outside the viewport wait for the first scroll, since rendering them would delay the next keystroke.
      windowSize={hasScrolled ? 9 : 1}
      onScroll={() => setHasScrolled(true)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        completions.length > 0 ? (
          <View style={styles.note}>
            {items.length === 0 && (
              <ThemedText variant="detail" color="foregroundMuted">
                {search.noMatch}
              </ThemedText>
            )}
            <Completions syllables={completions} onComplete={onComplete} />
          </View>
        ) : null
      }
      ListFooterComponent={
        isTruncated ? (
          <ThemedText variant="detail" color="foregroundMuted" isCentered style={styles.note}>
            {search.refine}
          </ThemedText>
        ) : null
      }
    />
  );
});

export function SearchResultList({ input, onComplete }: CompletionProps & { input: string }): ReactElement {
  const query = useContentQuery(loadResultPage, input);
  return (
    <QueryResult query={query}>
      {(page) => <Results key={page.input} page={page} onComplete={onComplete} />}
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  note: { gap: 10, padding: SCREEN_PADDING },
  completions: { gap: 10 },
  completion: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 64,
    paddingHorizontal: 14,
  },
});
