import type { Character, Definition, Reading } from '@tiantian/core';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Mascot } from '../../components/mascot/Mascot';
import { ContentCard } from '../../components/OutlinedCard';
import { RubyText } from '../../components/RubyText';
import { WrappingRow } from '../../components/Section';
import { SpeakerButton } from '../../components/speechButtons';
import { ThemedText } from '../../components/ThemedText';
import { useScreenLimits } from '../../components/useScreenLimits';
import { WordChip } from '../../components/WordChip';
import { useStrings } from '../../locales/LocaleContext';
import { useUserState } from '../../services/ServicesContext';
import { createSyllableUtterance } from '../../services/useSpeech';
import { SECTION_GAP } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

const SENSE_NUMBER_WIDTH = 22;
const SENSE_NUMBER_GAP = 8;

function ReadingHeader({ reading }: { reading: Reading }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cardHeader}>
      <ThemedText role="heading" variant="pinyinLarge" color="primary">
        {reading.pinyin}
      </ThemedText>
      <SpeakerButton utterance={createSyllableUtterance(reading)} />
    </View>
  );
}

function Sense({ definition, senseNumber }: { definition: Definition; senseNumber: number }): ReactElement {
  const styles = useStyles();
  const hasPinyinLine = useUserState((state) => state.settings.showDefinitionPinyin);
  return (
    <View style={styles.sense}>
      <ThemedText
        variant="caption"
        color="primary"
        isCompact
        isCentered
        style={[styles.senseNumber, hasPinyinLine && styles.belowPinyinLine]}
      >
        {senseNumber}
      </ThemedText>
      <View style={styles.senseText}>
        <RubyText text={definition.text} pinyin={definition.pinyin} />
      </View>
    </View>
  );
}

function ExampleWords({ definition, headword }: { definition: Definition; headword: string }): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useScreenLimits();
  return (
    <WrappingRow style={[styles.exampleWords, !isNarrow && styles.indented]}>
      {definition.compounds.map((compound, index) => (
        <WordChip key={index} {...compound} headword={headword} />
      ))}
    </WrappingRow>
  );
}

/** A horizontal slice of a ContentCard. Consecutive slices look like one card. */
function CardSlice({ isFirst, isLast, ...viewProps }: ViewProps & { isFirst: boolean; isLast: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <ContentCard
      {...viewProps}
      style={[styles.slice, !isFirst && styles.openTop, isLast ? styles.lastSlice : styles.openBottom]}
    />
  );
}

function renderReadingCard(reading: Reading, headword: string): ReactElement[] {
  const rows = Children.toArray([
    <ReadingHeader key="header" reading={reading} />,
    reading.definitions.map((definition, index) => [
      <Sense key="sense" definition={definition} senseNumber={index + 1} />,
      definition.compounds.length > 0 && <ExampleWords key="words" definition={definition} headword={headword} />,
    ]),
  ]);
  return rows.map((row, index) => (
    <CardSlice
      key={`${reading.id} ${index}`}
      testID={`reading-${reading.pinyin}`}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
    >
      {row}
    </CardSlice>
  ));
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

/** Returns the card of each reading in slices, so that an IncrementalColumn can mount them separately. */
export function renderDefinitions({ char, readings }: Character): ReactNode {
  const slices = readings
    .filter(({ definitions }) => definitions.length > 0)
    .flatMap((reading) => renderReadingCard(reading, char));
  return slices.length > 0 ? slices : <NoDefinitionCard />;
}

const useStyles = createThemedStyles((colors) => ({
  slice: { paddingTop: 2 },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  // The next slice overlaps this one, because Android insets a rounded background and would show a seam.
  openBottom: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
    marginBottom: -2,
    paddingBottom: 2,
  },
  lastSlice: { marginBottom: SECTION_GAP },
  cardHeader: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 2,
  },
  sense: { alignItems: 'flex-start', flexDirection: 'row', gap: SENSE_NUMBER_GAP, paddingTop: 12 },
  senseNumber: {
    backgroundColor: colors.primaryContainer,
    borderRadius: 4,
    fontWeight: '700',
    marginTop: 4,
    minWidth: SENSE_NUMBER_WIDTH,
    padding: 2,
  },
  belowPinyinLine: { marginTop: 23 },
  senseText: { flex: 1 },
  exampleWords: { paddingTop: 6 },
  indented: { paddingLeft: SENSE_NUMBER_WIDTH + SENSE_NUMBER_GAP },
  noDefinition: { alignItems: 'center', flexDirection: 'row', gap: 16, marginBottom: SECTION_GAP, padding: 16 },
  noDefinitionTexts: { flex: 1 },
}));
