import { FlashList } from '@shopify/flash-list';
import { type Compound, groupBy } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryResult } from '../../components/ContentBoundary';
import { WordRow } from '../../components/entryRows';
import { RowSeparator } from '../../components/GroupedList';
import { StackScreen, useBottomPadding } from '../../components/Screen';
import { ThemedText } from '../../components/ThemedText';
import type { RootScreenProps } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { SCREEN_PADDING } from '../../theme/metrics';

type ScreenProps = RootScreenProps<'CompoundList'>;

/** A string is the reading that heads the words after it. */
type ListItem = string | Compound;

async function loadItems({ repo }: Content, { charId, kind }: ScreenProps['route']['params']): Promise<ListItem[]> {
  const compounds = (await repo.listCompounds(charId)).filter(({ isIdiom }) => isIdiom === (kind === 'idioms'));
  return [...groupBy(compounds, (compound) => compound.readingPinyin)].flatMap(([pinyin, group]) => [pinyin, ...group]);
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item !== 'string') return <WordRow summary={item} />;
  return (
    <ThemedText role="heading" variant="pinyinLarge" color="primary" style={styles.reading}>
      {item}
    </ThemedText>
  );
}

export function CompoundListScreen({ route }: ScreenProps): ReactElement {
  const { word } = useStrings();
  const paddingBottom = useBottomPadding();
  const query = useContentQuery(loadItems, route.params);
  const getTitle = route.params.kind === 'idioms' ? word.idiomsWith : word.wordsWith;
  return (
    <StackScreen title={getTitle(String.fromCodePoint(route.params.charId))}>
      <QueryResult query={query}>
        {(items) => (
          <FlashList
            data={items}
            renderItem={renderItem}
            getItemType={(item) => typeof item}
            ItemSeparatorComponent={RowSeparator}
            contentContainerStyle={{ paddingBottom }}
          />
        )}
      </QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ reading: { paddingBottom: 4, paddingHorizontal: SCREEN_PADDING, paddingTop: 10 } });
