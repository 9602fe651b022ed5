import { listHanCharacters } from '@tiantian/core';

import { isFormOfReading, listSourcePronunciations } from '../pinyin/wordPronunciations';
import type { CharacterEntry, LexiconSense } from '../sources/lexicon';
import type { MarkedText } from '../sources/markedText';
import { loadStandardLevels } from '../sources/mojidata';
import { getAttestedReadings, loadStandardReadings } from '../transforms/readings';
import { findSentenceProblems, findWordProblems, isCircularDefinition } from './lexiconText';

/** The style guide's limit, which keeps the words of a sense within two rows on a phone. */
const MAX_EXAMPLE_WORDS = 4;

function findExampleWordProblems(character: string, reading: string, word: MarkedText): string[] {
  const headwordIndexes = listHanCharacters(word.text).flatMap((other, index) => (other === character ? [index] : []));
  if (headwordIndexes.length === 0) return [`example word "${word.text}" does not contain the headword`];

  const pronunciations = listSourcePronunciations(word.text);
  const knownSyllables = headwordIndexes.flatMap(
    (index) => word.overrides.get(index) ?? pronunciations.flatMap((syllables) => syllables[index] ?? []),
  );
  if (knownSyllables.length > 0 && !knownSyllables.some((syllable) => isFormOfReading(character, syllable, reading))) {
    return [`example word "${word.text}" is under "${reading}" but is read with "${knownSyllables[0]}"`];
  }
  return findWordProblems(word);
}

function findSenseProblems(character: string, reading: string, { text, words }: LexiconSense): string[] {
  return [
    ...findSentenceProblems(text),
    ...(isCircularDefinition(character, text.text) ? [`definition "${text.text}" is circular`] : []),
    ...(words.length > MAX_EXAMPLE_WORDS
      ? [`definition "${text.text}" has ${words.length} example words, expected at most ${MAX_EXAMPLE_WORDS}`]
      : []),
    ...words.flatMap((word) => findExampleWordProblems(character, reading, word)),
  ];
}

function findReadingProblems({ character, readings }: CharacterEntry): string[] {
  const attestedReadings = getAttestedReadings(character);
  const definedReadings = readings.map((reading) => reading.pinyin);
  return [
    ...definedReadings
      .filter((pinyin) => !attestedReadings.includes(pinyin))
      .map((pinyin) => `reading "${pinyin}" is not one of: ${attestedReadings.join(', ')}`),
    ...(loadStandardReadings().get(character) ?? [])
      .filter((pinyin) => !definedReadings.includes(pinyin))
      .map((pinyin) => `standard reading "${pinyin}" has no senses`),
  ];
}

function findEtymologyProblems({ character, etymology }: CharacterEntry): string[] {
  if (loadStandardLevels().get(character) === 1 && !etymology?.text) {
    return ['a level-1 character requires an etymology with text'];
  }
  if (!etymology) return [];
  const { formation, components, text } = etymology;
  const problems = components
    .filter((component) => !/^\p{Script=Han}$/u.test(component))
    .map((component) => `component "${component}" is not one Han character`);
  if (text) problems.push(...findSentenceProblems(text));
  else if (formation !== '形声' || components.length !== 2) {
    problems.push('an etymology without text requires the formation 形声 and exactly 2 components');
  }
  return problems;
}

export function findCharacterEntryProblems(entry: CharacterEntry): string[] {
  return [
    ...findReadingProblems(entry),
    ...entry.readings.flatMap(({ pinyin, senses }) =>
      senses.flatMap((sense) => findSenseProblems(entry.character, pinyin, sense)),
    ),
    ...findEtymologyProblems(entry),
  ];
}
