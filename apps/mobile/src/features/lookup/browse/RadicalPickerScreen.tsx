import type { RadicalForm } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryResult } from '../../../components/ContentBoundary';
import { GlyphTile } from '../../../components/GlyphTile';
import { MascotPrompt } from '../../../components/mascot/MascotPrompt';
import { StackScreen } from '../../../components/Screen';
import { SectionHeading } from '../../../components/Section';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import type { Content } from '../../../services/createContentStore';
import { useContentQuery } from '../../../services/useContentQuery';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { groupIntoSections } from './gridRows';
import { SectionedGrid } from './SectionedGrid';

function loadRadicals({ repo }: Content): Promise<RadicalForm[]> {
  return repo.listRadicals();
}

export function RadicalPickerScreen({ navigation }: RootScreenProps<'RadicalPicker'>): ReactElement {
  const { browse, common } = useStrings();
  const query = useContentQuery(loadRadicals, null);

  function renderTile(
    { radicalId, form, name, standardCharacterCount }: RadicalForm,
    width: number,
    columnIndex: number,
  ): ReactElement {
    return (
      <GlyphTile
        key={columnIndex}
        glyph={form}
        caption={name}
        width={width}
        emphasis={standardCharacterCount > 0 ? 'normal' : 'muted'}
        onPress={() => navigation.navigate('RadicalCharacters', { radicalId, form })}
      />
    );
  }

  return (
    <StackScreen title={browse.radicalTitle}>
      <View style={styles.prompt}>
        <MascotPrompt message={browse.radicalPrompt} />
      </View>
      <QueryResult query={query}>
        {(radicals) => (
          <SectionedGrid
            sections={groupIntoSections(radicals, (radical) => radical.strokeCount)}
            renderHeader={(strokeCount) => <SectionHeading title={common.strokeCount(strokeCount)} />}
            renderTile={renderTile}
            jumpBar={{ getLabel: common.strokeCount }}
          />
        )}
      </QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 } });
