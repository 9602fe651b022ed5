import type { StrokeClass, StrokeCountMatch } from '@tiantian/core';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '../../../components/ChipBar';
import { QueryResult } from '../../../components/ContentBoundary';
import { StackScreen } from '../../../components/Screen';
import { SectionHeading } from '../../../components/Section';
import { StatusView } from '../../../components/StatusView';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import type { Content } from '../../../services/createContentStore';
import { useContentQuery } from '../../../services/useContentQuery';
import { renderCharacterTile, useRareCharacterFilter } from './characterGrid';
import { loadStrokeCounts } from './loadStrokeCounts';
import { SectionedGrid } from './SectionedGrid';
import { StrokeClassFilter } from './StrokeClassFilter';

interface StrokeCountPage {
  strokeCount: number;
  characters: StrokeCountMatch[];
}

/** The required class of the first and the second stroke. Null accepts any. */
type StrokeFilter = [first: StrokeClass | null, second: StrokeClass | null];

const NO_FILTER: StrokeFilter = [null, null];

function matchesFilter({ firstStrokes }: StrokeCountMatch, filter: StrokeFilter): boolean {
  return filter.every((strokeClass, index) => strokeClass === null || firstStrokes[index] === String(strokeClass));
}

function FilteredCharacters({ strokeCount, characters }: StrokeCountPage): ReactElement {
  const { browse } = useStrings();
  const [filter, setFilter] = useState(NO_FILTER);
  const [first, second] = filter;
  const matches = useMemo(
    () => characters.filter((character) => matchesFilter(character, filter)),
    [characters, filter],
  );
  const { visibleCharacters, toggle } = useRareCharacterFilter(matches);

  if (characters.length === 0)
    return <StatusView pose="notFound" title={browse.unusedCount(strokeCount)} hint={browse.unusedCountHint} />;
  return (
    <>
      <View style={styles.filters}>
        <StrokeClassFilter label={browse.firstStroke} value={first} onChange={(value) => setFilter([value, second])} />
        <StrokeClassFilter label={browse.secondStroke} value={second} onChange={(value) => setFilter([first, value])} />
      </View>
      {visibleCharacters.length === 0 ? (
        <StatusView
          pose="notFound"
          title={browse.noFilterMatch}
          action={{ label: browse.clearFilters, icon: Eraser, onPress: () => setFilter(NO_FILTER) }}
        />
      ) : (
        <SectionedGrid
          // A new key starts the list at its top.
          key={[strokeCount, ...filter].join()}
          sections={[{ key: strokeCount, items: visibleCharacters }]}
          renderHeader={() => (
            <SectionHeading title={browse.characterCount(visibleCharacters.length)} action={toggle} />
          )}
          renderTile={renderCharacterTile}
        />
      )}
    </>
  );
}

async function loadStrokeCountPage({ repo }: Content, strokeCount: number): Promise<StrokeCountPage> {
  return { strokeCount, characters: await repo.byStrokeCount(strokeCount) };
}

export function StrokeCountCharactersScreen({
  route,
  navigation,
}: RootScreenProps<'StrokeCountCharacters'>): ReactElement {
  const { browse, common } = useStrings();
  const countsQuery = useContentQuery(loadStrokeCounts, null);
  const pageQuery = useContentQuery(loadStrokeCountPage, route.params.strokeCount);
  return (
    <StackScreen title={browse.strokeCountTitle}>
      <View style={styles.counts}>
        <ChipBar
          values={countsQuery.status === 'ready' ? countsQuery.data : []}
          selectedValue={route.params.strokeCount}
          getLabel={common.strokeCount}
          onSelect={(strokeCount) => navigation.setParams({ strokeCount })}
        />
      </View>
      <QueryResult query={pageQuery}>{(page) => <FilteredCharacters {...page} />}</QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  counts: { paddingBottom: 10, paddingTop: 12 },
  filters: { gap: 4, paddingBottom: 4 },
});
