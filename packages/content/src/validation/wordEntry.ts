import type { WordEntry } from '../sources/lexicon';
import { findSentenceProblems, findWordProblems, isCircularDefinition } from './lexiconText';

export function findWordEntryProblems({ word, meaning, example, synonyms, antonyms }: WordEntry): string[] {
  const relatedWords = [...synonyms, ...antonyms];
  const problems = [
    ...[word, ...relatedWords].flatMap(findWordProblems),
    ...[meaning, example].flatMap((sentence) => (sentence ? findSentenceProblems(sentence) : [])),
  ];
  if (meaning && isCircularDefinition(word.text, meaning.text)) problems.push(`meaning "${meaning.text}" is circular`);
  if (example && !example.text.includes(word.text)) problems.push(`example "${example.text}" lacks the headword`);
  if (relatedWords.some((related) => related.text === word.text)) {
    problems.push('the headword is listed as its own synonym or antonym');
  }
  return problems;
}
