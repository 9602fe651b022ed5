import { type Character, type CharacterRadical, getIndexLetter } from '@tiantian/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { PlainButton } from '../../components/buttons';
import { Chevron } from '../../components/Chevron';
import { OutlinedCard } from '../../components/OutlinedCard';
import { ThemedText } from '../../components/ThemedText';
import { useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

/** Longer answers, which are the English ones, need smaller type to fit a third of a small phone. */
const MAX_LARGE_ANSWER_LENGTH = 4;
/** The no-break space keeps the slash from starting a line. */
const ANSWER_SEPARATOR = '\u00a0/ ';

function AnswerLabel({ text }: { text: string }): ReactElement {
  return (
    <ThemedText variant="caption" color="foregroundMuted" isCompact isCentered>
      {text}
    </ThemedText>
  );
}

function Answer({ label, value, isPinyin }: { label: string; value: string; isPinyin?: boolean }): ReactElement {
  const styles = useStyles();
  const textVariant = value.length > MAX_LARGE_ANSWER_LENGTH ? 'label' : 'heading';
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.cell}>
      <AnswerLabel text={label} />
      <ThemedText variant={isPinyin ? 'pinyinBold' : textVariant} isCompact isCentered style={styles.value}>
        {value}
      </ThemedText>
    </View>
  );
}

type RadicalLinkProps = PropsWithChildren<{ radical: CharacterRadical; label: string; style: StyleProp<ViewStyle> }>;

function RadicalLink({ radical: { radicalId, form, name }, label, ...buttonProps }: RadicalLinkProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PlainButton
      {...buttonProps}
      aria-label={`${label}: ${form} ${name}`}
      onPress={() => navigation.navigate('RadicalCharacters', { radicalId, form })}
    />
  );
}

function RadicalForm({ form, children }: PropsWithChildren<{ form: string }>): ReactElement {
  return (
    <View style={useStyles().radicalForm}>
      <ThemedText variant="kaiti" color="primary" isCompact>
        {form}
      </ThemedText>
      {children}
      <Chevron isPrimary />
    </View>
  );
}

/** The facts that dictionary worksheets ask for. */
export function AnswerCard({ character }: { character: Character }): ReactElement {
  const styles = useStyles();
  const { entry, common } = useStrings();
  const [radical, ...alternatives] = character.radicals;
  const syllables = [...new Set(character.readings.map((reading) => reading.pinyinPlain))];
  const indexLetters = [...new Set(syllables.map(getIndexLetter))];
  const divider = <View style={styles.divider} />;
  return (
    <OutlinedCard>
      <View style={styles.row}>
        <Answer label={entry.indexLetter} value={indexLetters.join(ANSWER_SEPARATOR)} isPinyin />
        {divider}
        <Answer label={entry.syllable} value={syllables.join(ANSWER_SEPARATOR)} isPinyin />
        {divider}
        <Answer label={entry.structure} value={entry.structures[character.structure]} />
      </View>
      {radical && (
        <View style={[styles.row, styles.lowerRow]}>
          <RadicalLink radical={radical} label={entry.radical} style={styles.cell}>
            <View style={styles.radicalLabel}>
              <AnswerLabel text={`${entry.radical} · `} />
              <AnswerLabel text={radical.name} />
            </View>
            <RadicalForm form={radical.form} />
          </RadicalLink>
          {divider}
          <Answer label={entry.extraStrokes} value={common.strokeCount(radical.extraStrokes)} />
          {divider}
          <Answer label={entry.totalStrokes} value={common.strokeCount(character.strokeCount)} />
        </View>
      )}
      {alternatives.length > 0 && (
        <View style={[styles.alternatives, styles.lowerRow]}>
          <AnswerLabel text={entry.alternativeRadicals} />
          {alternatives.map((alternative) => (
            <RadicalLink
              key={`${alternative.radicalId}${alternative.form}`}
              radical={alternative}
              label={`${entry.alternativeRadicals} (${entry.alternativeRadical(alternative.extraStrokes)})`}
              style={styles.alternative}
            >
              <RadicalForm form={alternative.form}>
                <ThemedText variant="detail" isCompact>
                  {entry.alternativeRadical(alternative.extraStrokes)}
                </ThemedText>
              </RadicalForm>
            </RadicalLink>
          ))}
        </View>
      )}
    </OutlinedCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  lowerRow: { borderTopColor: colors.borderMuted, borderTopWidth: 1 },
  divider: { backgroundColor: colors.borderMuted, width: 1 },
  cell: {
    alignItems: 'center',
    flex: 1,
    gap: 4,
    justifyContent: 'space-between',
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
  value: { marginVertical: 'auto' },
  radicalLabel: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  radicalForm: { alignItems: 'center', flexDirection: 'row', gap: 5, marginVertical: -2 },
  alternatives: {
    alignItems: 'center',
    columnGap: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
  alternative: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
}));
