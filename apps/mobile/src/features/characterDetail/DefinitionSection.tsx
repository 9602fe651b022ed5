import type { Character, Definition, Reading } from '@tiantian/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Deferred } from '../../components/Deferred';
import { Mascot } from '../../components/mascot/Mascot';
import { ContentCard } from '../../components/OutlinedCard';
import { RubyText } from '../../components/RubyText';
import { Section, WrappingRow } from '../../components/Section';
import { SpeakerButton } from '../../components/speechButtons';
import { ThemedText } from '../../components/ThemedText';
import { WordChip } from '../../components/WordChip';
import { useStrings } from '../../locales/LocaleContext';
import { useUserState } from '../../services/ServicesContext';
import { createSyllableUtterance } from '../../services/useSpeech';
import { createThemedStyles } from '../../theme/ThemeContext';

function Sense({
  definition,
  senseNumber,
  headword,
}: {
  definition: Definition;
  senseNumber: number;
  headword: string;
}): ReactElement {
  const styles = useStyles();
  const hasPinyinLine = useUserState((state) => state.settings.showDefinitionPinyin);
  return (
    <View style={styles.sense}>
      <View style={[styles.senseNumber, hasPinyinLine && styles.belowPinyinLine]}>
        <ThemedText variant="caption" color="primary" isCompact style={styles.senseNumberText}>
          {senseNumber}
        </ThemedText>
      </View>
      <View style={styles.senseBody}>
        <RubyText text={definition.text} pinyin={definition.pinyin} />
        {definition.compounds.length > 0 && (
          <WrappingRow>
            {definition.compounds.map((compound, index) => (
              <WordChip key={index} {...compound} headword={headword} />
            ))}
          </WrappingRow>
        )}
      </View>
    </View>
  );
}

function ReadingCard({ reading, headword }: { reading: Reading; headword: string }): ReactElement {
  const styles = useStyles();
  const [firstSense, ...otherSenses] = reading.definitions.map((definition, index) => (
    <Sense key={index} definition={definition} senseNumber={index + 1} headword={headword} />
  ));
  return (
    <ContentCard testID={`reading-${reading.pinyin}`} style={styles.card}>
      <View style={styles.cardHeader}>
        <ThemedText role="heading" variant="pinyinLarge" color="primary">
          {reading.pinyin}
        </ThemedText>
        <SpeakerButton utterance={createSyllableUtterance(reading)} />
      </View>
      {firstSense}
      <Deferred>{otherSenses}</Deferred>
    </ContentCard>
  );
}

function NoDefinitionCard(): ReactElement {
  const styles = useStyles();
  const { entry } = useStrings();
  return (
    <ContentCard style={styles.noDefinition}>
      <Mascot pose="notFound" size={72} />
      <View style={styles.noDefinitionTexts}>
        <ThemedText variant="kaiti">{entry.noDefinition}</ThemedText>
        <ThemedText variant="detail" color="foregroundMuted">
          {entry.noDefinitionHint}
        </ThemedText>
      </View>
    </ContentCard>
  );
}

export function DefinitionSection({ character }: { character: Character }): ReactElement {
  const styles = useStyles();
  const [firstCard, ...otherCards] = character.readings
    .filter((reading) => reading.definitions.length > 0)
    .map((reading) => <ReadingCard key={reading.id} reading={reading} headword={character.char} />);
  return (
    <Section title={useStrings().entry.meanings}>
      <View style={styles.cards}>
        {firstCard ?? <NoDefinitionCard />}
        <Deferred>{otherCards}</Deferred>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { gap: 12 },
  card: { gap: 14, paddingTop: 2 },
  cardHeader: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 2,
  },
  sense: { alignItems: 'flex-start', flexDirection: 'row', gap: 8 },
  senseNumber: {
    alignItems: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: 4,
    marginTop: 4,
    minWidth: 23,
    padding: 2,
  },
  belowPinyinLine: { marginTop: 23 },
  senseNumberText: { fontWeight: '700' },
  senseBody: { flex: 1, gap: 8 },
  noDefinition: { alignItems: 'center', flexDirection: 'row', gap: 16, padding: 16 },
  noDefinitionTexts: { flex: 1 },
}));
