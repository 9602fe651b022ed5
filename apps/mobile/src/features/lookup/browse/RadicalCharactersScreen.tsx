import type { RadicalForm, RadicalKey, RadicalMatch } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BannerCard } from '../../../components/BannerCard';
import { QueryResult } from '../../../components/ContentBoundary';
import { StackScreen } from '../../../components/Screen';
import { SectionHeading } from '../../../components/Section';
import type { RootScreenProps } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import type { Content } from '../../../services/createContentStore';
import { useContentQuery } from '../../../services/useContentQuery';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { renderCharacterTile, useRareCharacterFilter } from './characterGrid';
import { groupIntoSections } from './gridRows';
import { SectionedGrid } from './SectionedGrid';

interface RadicalPage {
  radical: RadicalForm;
  characters: RadicalMatch[];
}

function ExtraStrokeGroups({ radical, characters }: RadicalPage): ReactElement {
  const { browse } = useStrings();
  const { visibleCharacters, toggle } = useRareCharacterFilter(characters);
  return (
    <>
      <View style={styles.banner}>
        <BannerCard
          char={radical.form}
          title={radical.name}
          hint={browse.radicalHint(radical.strokeCount)}
          background="radicalModeContainer"
        />
      </View>
      <SectionedGrid
        sections={groupIntoSections(visibleCharacters, (character) => character.extraStrokes)}
        renderHeader={(extraStrokes) => <SectionHeading title={browse.extraStrokes(extraStrokes)} action={toggle} />}
        renderTile={renderCharacterTile}
        jumpBar={{ getLabel: browse.extraStrokes }}
      />
    </>
  );
}

async function loadRadicalPage({ repo }: Content, key: RadicalKey): Promise<RadicalPage> {
  const [radicals, characters] = await Promise.all([repo.listRadicals(), repo.byRadical(key)]);
  const radical = radicals.find(({ radicalId, form }) => radicalId === key.radicalId && form === key.form);
  if (!radical) throw new Error(`No radical has radicalId ${key.radicalId} and form "${key.form}"`);
  return { radical, characters };
}

export function RadicalCharactersScreen({ route }: RootScreenProps<'RadicalCharacters'>): ReactElement {
  const { browse } = useStrings();
  const query = useContentQuery(loadRadicalPage, route.params);
  return (
    <StackScreen title={browse.radicalTitle}>
      <QueryResult query={query}>{(page) => <ExtraStrokeGroups {...page} />}</QueryResult>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12 } });
