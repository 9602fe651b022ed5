import { ERHUA_SUFFIX, groupBy, NEUTRAL_TONE, parseSyllable } from '@tiantian/core';

import { assertNoProblems } from '../ContentError';
import { memoize } from '../memoize';
import { loadCedict } from '../sources/cedict';
import { type MarkedText, parseMarkedText } from '../sources/markedText';
import { loadModernWords } from '../sources/modernWords';
import { getAttestedReadings, getDefaultReadings } from '../transforms/readings';
import { applyComplementTone, applyToneChanges } from './toneChanges';
import { readWordGroups } from './wordGroups';
import { isFormOfReading } from './wordPronunciations';

const CORRECTIONS_FILE = 'corrections/wordPinyin.yaml';

/** CC-CEDICT gives these a neutral tone in phrases (一个, 坐下, 记住); textbooks print the full tone. */
const OPTIONALLY_NEUTRAL_CHARACTERS = new Set('个上下里面来去出起开住是');

function isAttested(word: string, syllables: readonly string[]): boolean {
  const characters = [...word];
  return (
    syllables.length === characters.length &&
    characters.every((character, index) =>
      getAttestedReadings(character).some((reading) => isFormOfReading(character, syllables[index] ?? '', reading)),
    )
  );
}

/** modern.json writes the 儿 of 儿化 as a neutral "er". */
function listModernPronunciations(word: string): string[][] {
  const syllables = loadModernWords().get(word);
  return syllables ? [syllables.map((syllable) => (syllable === 'er' ? ERHUA_SUFFIX : syllable))] : [];
}

function restoreOptionalTone(character: string, syllable: string): string {
  const isOptional = OPTIONALLY_NEUTRAL_CHARACTERS.has(character) && parseSyllable(syllable).tone === NEUTRAL_TONE;
  return isOptional ? (getDefaultReadings(character)[0] ?? syllable) : syllable;
}

function listCedictPronunciations(word: string): string[][] {
  const characters = [...word];
  return [...(loadCedict().get(word) ?? [])]
    .sort((left, right) => Number(left.isProperNoun) - Number(right.isProperNoun))
    .map(({ syllables }) => syllables.map((syllable, index) => restoreOptionalTone(characters[index] ?? '', syllable)));
}

function applyWordRules(word: string, syllables: readonly string[]): string[] {
  const changedSyllables = applyToneChanges(
    [...word].map((character, index) => ({ character, syllable: syllables[index] ?? '', position: 'single' })),
  );
  return applyComplementTone(word, changedSyllables);
}

/** modern.json follows the mainland standard, so it precedes CC-CEDICT. */
function listUncorrectedPronunciations(word: string): string[][] {
  return [...listModernPronunciations(word), ...listCedictPronunciations(word)]
    .filter((syllables) => isAttested(word, syllables))
    .map((syllables) => applyWordRules(word, syllables));
}

function applyCorrection({ text, overrides }: MarkedText): string[] {
  const defaultSyllables = [...text].map((character) => getDefaultReadings(character)[0] ?? '');
  const syllables = listUncorrectedPronunciations(text)[0] ?? applyWordRules(text, defaultSyllables);
  return syllables.map((syllable, index) => overrides.get(index) ?? syllable);
}

function findCorrectionProblems(word: string, pronunciations: string[][]): string[] {
  if (pronunciations.some((syllables) => !isAttested(word, syllables))) {
    return [`${CORRECTIONS_FILE}: ${word}: a syllable is not a reading of its character`];
  }
  const isRedundant = pronunciations.join() === listUncorrectedPronunciations(word)[0]?.join();
  return isRedundant ? [`${CORRECTIONS_FILE}: ${word}: the correction changes nothing`] : [];
}

/** Returns the pronunciations of each of `markedWords`. Throws a ContentError for an invalid or redundant one. */
export function resolveCorrections(markedWords: readonly string[]): Map<string, string[][]> {
  const entries = [...groupBy(markedWords.map(parseMarkedText), ({ text }) => text)].map(
    ([word, corrections]): [string, string[][]] => [word, corrections.map(applyCorrection)],
  );
  assertNoProblems(entries.flatMap(([word, pronunciations]) => findCorrectionProblems(word, pronunciations)));
  return new Map(entries);
}

export const loadCorrectedPronunciations = memoize(() => resolveCorrections(readWordGroups(CORRECTIONS_FILE)));

/** Lists the pronunciations of `word` as textbooks print them, the preferred one first. Empty for an unknown word. */
export function listStandardPronunciations(word: string): string[][] {
  return loadCorrectedPronunciations().get(word) ?? listUncorrectedPronunciations(word);
}

/** Returns whether the corrections list several pronunciations of `word`. */
export function isHomograph(word: string): boolean {
  return (loadCorrectedPronunciations().get(word)?.length ?? 0) > 1;
}
