import { countCodePoints, listHanCharacters, MAX_WORD_LENGTH } from '@tiantian/core';
import { z } from 'zod';

import { memoize } from '../memoize';
import { isFormOfReading } from '../pinyin/wordPronunciations';
import { readDataFile } from '../sources/dataFile';
import type { MarkedText } from '../sources/markedText';
import { getAttestedReadings } from '../transforms/readings';

const FOREIGN_CHARACTER_PATTERN = /[^\p{Script=Han}\u31c0-\u31ef，。、；：！？“”‘’（）《》…—·]/u;
const SENTENCE_END_PATTERN = /[。！？]”?$/;
const WORD_PATTERN = /^\p{Script=Han}{2,}(，\p{Script=Han}+)?$/u;

const loadBlocklist = memoize(() =>
  readDataFile('blocklist.yaml', z.strictObject({ terms: z.array(z.string()), words: z.array(z.string()) })),
);

function findBlockedTerms(text: string): string[] {
  const blockedTerms = loadBlocklist().terms.filter((term) => text.includes(term));
  return blockedTerms.map((term) => `"${text}" contains the blocked term "${term}"`);
}

function findInvalidOverrides({ text, overrides }: MarkedText): string[] {
  return listHanCharacters(text).flatMap((character, index) => {
    const syllable = overrides.get(index);
    if (syllable === undefined) return [];
    const isAttested = getAttestedReadings(character).some((reading) => isFormOfReading(character, syllable, reading));
    return isAttested ? [] : [`"${text}" overrides ${character} with "${syllable}", which is not one of its readings`];
  });
}

/** Checks a definition, etymology or example sentence. */
export function findSentenceProblems(sentence: MarkedText): string[] {
  const { text } = sentence;
  const problems = [...findBlockedTerms(text), ...findInvalidOverrides(sentence)];
  const foreignCharacter = FOREIGN_CHARACTER_PATTERN.exec(text)?.[0];
  if (foreignCharacter) {
    problems.push(`"${text}" contains "${foreignCharacter}"; expected only Han characters and Chinese punctuation`);
  }
  if (!SENTENCE_END_PATTERN.test(text)) problems.push(`"${text}" does not end with 。, ！ or ？`);
  return problems;
}

/** Checks a headword, example word, synonym or antonym. */
export function findWordProblems(word: MarkedText): string[] {
  const { text } = word;
  const problems = [...findBlockedTerms(text), ...findInvalidOverrides(word)];
  if (!WORD_PATTERN.test(text)) problems.push(`word "${text}" is not two or more Han characters`);
  if (countCodePoints(text) > MAX_WORD_LENGTH) problems.push(`word "${text}" exceeds ${MAX_WORD_LENGTH} characters`);
  if (loadBlocklist().words.includes(text)) problems.push(`word "${text}" is blocked`);
  return problems;
}

/** Returns whether every clause of `definition` is `headword` plus at most two other characters. */
export function isCircularDefinition(headword: string, definition: string): boolean {
  const clauses = definition.split(/[，。、；]/).filter(Boolean);
  return clauses.every(
    (clause) => clause.includes(headword) && listHanCharacters(clause.replaceAll(headword, '')).length <= 2,
  );
}
