import { type Character, type CharacterSummary, type Compound, groupBy } from '@tiantian/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons';
import { CharacterTile, useGlyphTileColumns } from '../../components/GlyphTile';
import { Section, WrappingRow } from '../../components/Section';
import { useRootNavigation } from '../../components/useRootNavigation';
import { WordChip } from '../../components/WordChip';
import { useStrings } from '../../locales/LocaleContext';
import { SECTION_GAP } from '../../theme/metrics';

const PREVIEW_COUNTS = { words: 4, idioms: 2 };

/** Picks about `count` words spread over the readings, preferring those that the definitions have not shown. */
function selectPreview(character: Character, compounds: Compound[], count: number): Compound[] {
  const definitions = character.readings.flatMap((reading) => reading.definitions);
  const exampleWords = new Set(definitions.flatMap((definition) => definition.compounds.map(({ text }) => text)));
  const newCompounds = compounds.filter(({ word }) => !exampleWords.has(word));
  const groups = groupBy(newCompounds.length > 0 ? newCompounds : compounds, (compound) => compound.readingPinyin);
  return [...groups.values()].flatMap((group) => group.slice(0, Math.ceil(count / groups.size)));
}

export function CompoundSection({
  character,
  kind,
  compounds,
}: {
  character: Character;
  kind: 'words' | 'idioms';
  compounds: Compound[];
}): ReactNode {
  const { entry, common } = useStrings();
  const navigation = useRootNavigation();
  if (compounds.length === 0) return null;
  return (
    <Section
      style={styles.section}
      title={entry[kind]}
      action={
        <TextButton
          label={common.seeAll(compounds.length)}
          icon={List}
          onPress={() => navigation.navigate('CompoundList', { charId: character.id, kind })}
        />
      }
    >
      <WrappingRow>
        {selectPreview(character, compounds, PREVIEW_COUNTS[kind]).map(({ word, pinyin }, index) => (
          <WordChip key={index} text={word} pinyin={pinyin} headword={character.char} />
        ))}
      </WrappingRow>
    </Section>
  );
}

/** Shows one row of tiles until it is expanded. */
export function CharacterSection({ title, characters }: { title: string; characters: CharacterSummary[] }): ReactNode {
  const { common } = useStrings();
  const { columnCount, tileWidth } = useGlyphTileColumns();
  const [isExpanded, setIsExpanded] = useState(false);
  if (characters.length === 0) return null;
  const toggle = (
    <TextButton
      label={isExpanded ? common.showFewer : common.seeAll(characters.length)}
      icon={isExpanded ? ChevronUp : ChevronDown}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section style={styles.section} title={title} action={characters.length > columnCount && toggle}>
      <WrappingRow>
        {characters.slice(0, isExpanded ? undefined : columnCount).map((character, index) => (
          <CharacterTile key={index} character={character} caption={character.hintWord} width={tileWidth} />
        ))}
      </WrappingRow>
    </Section>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: SECTION_GAP } });
