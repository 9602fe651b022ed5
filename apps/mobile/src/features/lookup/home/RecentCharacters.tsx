import type { CharacterSummary, RecentItem } from '@tiantian/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CharacterLink } from '../../../components/CharacterLink';
import { SectionHeading } from '../../../components/Section';
import { useStrings } from '../../../locales/LocaleContext';
import type { Content } from '../../../services/createContentStore';
import { useUserState } from '../../../services/ServicesContext';
import { useContentQuery } from '../../../services/useContentQuery';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const GRID_SIZE = 70;

function loadSummaries({ repo }: Content, items: RecentItem[]): Promise<CharacterSummary[]> {
  return repo.getSummaries(items.map((item) => item.charId));
}

/** Memoised, because opening an entry changes the recent items, and this row must not delay that entry. */
const RecentRow = memo(function RecentRow({ summaries }: { summaries: CharacterSummary[] }): ReactElement {
  const { home } = useStrings();
  const { contentScale } = useTheme();
  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading title={home.recent} />
      </View>
      <ScrollView
        testID="recent-characters"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {summaries.map(({ char, pinyin }) => (
          <CharacterLink key={char} char={char} pinyin={pinyin} size={GRID_SIZE * contentScale} />
        ))}
      </ScrollView>
    </View>
  );
});

export function RecentCharacters(): ReactNode {
  const recentItems = useUserState((state) => state.recentItems);
  const query = useContentQuery(loadSummaries, recentItems);
  if (query.status !== 'ready' || query.data.length === 0) return null;
  return <RecentRow summaries={query.data} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_PADDING },
  row: { gap: 10, paddingHorizontal: SCREEN_PADDING },
});
