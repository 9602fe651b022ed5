import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { MAX_QUERY_LENGTH, type SearchResults } from '@tiantian/core';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryResult } from '../../../components/ContentBoundary';
import { CharacterRow, WordRow } from '../../../components/entryRows';
import { GroupTitle, RowSeparator } from '../../../components/GroupedList';
import { PressableCard } from '../../../components/OutlinedCard';
import { WrappingRow } from '../../../components/Section';
import { StatusView } from '../../../components/StatusView';
import { ThemedText } from '../../../components/ThemedText';
import { useStrings } from '../../../locales/LocaleContext';
import type { Content } from '../../../services/createContentStore';
import { useContentQuery } from '../../../services/useContentQuery';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../../theme/metrics';
import { listResultItems, type ResultItem } from './listResultItems';

interface CompletionProps {
  onComplete: (syllable: string) => void;
}

function renderResultItem({ item }: { item: ResultItem }): ReactElement {
  if (item.type === 'title') return <SectionTitle section={item.section} />;
  return (
    <>
      {item.type === 'character' ? <CharacterRow summary={item.summary} /> : <WordRow summary={item.summary} />}
      <RowSeparator />
    </>
  );
}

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

function Results({ results, onComplete }: CompletionProps & { results: SearchResults }): ReactNode {
  const { search } = useStrings();
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const items = useMemo(() => listResultItems(results), [results]);
  const { queryKind, completions, isTruncated } = results;
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [items]);

  if (queryKind === 'empty') return null;
  if (queryKind === 'tooLong')
    return (
      <StatusView pose="notFound" title={search.tooLong} hint={search.tooLongHint(MAX_QUERY_LENGTH)} isTopAligned />
    );
  if (items.length === 0 && completions.length === 0) {
    return <StatusView pose="notFound" title={search.noMatch} hint={search.noMatchHint} isTopAligned />;
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderResultItem}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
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
}

function searchContent({ search }: Content, input: string): Promise<SearchResults> {
  return search(input);
}

export function SearchResultList({ input, onComplete }: CompletionProps & { input: string }): ReactElement {
  const query = useContentQuery(searchContent, input);
  return <QueryResult query={query}>{(results) => <Results results={results} onComplete={onComplete} />}</QueryResult>;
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
