import { listHanCharacters } from '@tiantian/core';

import type { MarkedText } from '../sources/markedText';
import { annotateText, type FiledReading, type PinyinDictionary } from './annotateText';
import { isHomograph } from './standardPronunciations';
import { applyComplementTone } from './toneChanges';
import { isFormOfReading } from './wordPronunciations';

/** One occurrence of a word in the lexicon. */
export interface Mention {
  word: MarkedText;
  /** Null unless the mention is an example word of a character. */
  filedReading: FiledReading | null;
}

/** Returns `syllables`, changed where they contradict the filed reading or the overrides of the mention. */
function applyMention(syllables: readonly string[], { word, filedReading }: Mention): string[] {
  const characters = listHanCharacters(word.text);
  const hasFiledReading = characters.some(
    (character, index) =>
      character === filedReading?.character && isFormOfReading(character, syllables[index] ?? '', filedReading.pinyin),
  );
  return syllables.map((syllable, index) => {
    const needsFiledReading = filedReading && !hasFiledReading && characters[index] === filedReading.character;
    return word.overrides.get(index) ?? (needsFiledReading ? filedReading.pinyin : syllable);
  });
}

function satisfiesMentions(syllables: readonly string[], mentions: readonly Mention[]): boolean {
  return mentions.every((mention) => applyMention(syllables, mention).join() === syllables.join());
}

/** Returns the first of `candidates` that satisfies `mentions`, or else the first candidate with `mentions` applied. */
function selectPronunciation(candidates: readonly string[][], mentions: readonly Mention[]): string[] {
  return (
    candidates.find((candidate) => satisfiesMentions(candidate, mentions)) ??
    mentions.reduce<string[]>(applyMention, candidates[0] ?? [])
  );
}

/** Adds each mention to the first group with which it can share a pronunciation. */
function groupCompatibleMentions(candidates: readonly string[][], mentions: readonly Mention[]): Mention[][] {
  const groups: Mention[][] = [];
  for (const mention of mentions) {
    const compatibleGroup = groups.find((group) => {
      const extendedGroup = [...group, mention];
      return satisfiesMentions(selectPronunciation(candidates, extendedGroup), extendedGroup);
    });
    if (compatibleGroup) compatibleGroup.push(mention);
    else groups.push([mention]);
  }
  return groups;
}

/**
 * Returns the syllables of each of `mentions`, which all have the same `text`. Mentions share one pronunciation unless
 * they contradict each other or the corrections list several.
 */
export function resolveMentions(
  text: string,
  mentions: readonly Mention[],
  dictionary: PinyinDictionary,
): Map<Mention, string[]> {
  const knownPronunciations = dictionary.listPronunciations(text);
  const candidates =
    knownPronunciations.length > 0
      ? knownPronunciations
      : [applyComplementTone(text, annotateText(text, [], dictionary))];
  const groups = isHomograph(text)
    ? mentions.map((mention) => [mention])
    : groupCompatibleMentions(candidates, mentions);
  return new Map(
    groups.flatMap((group) => {
      const syllables = selectPronunciation(candidates, group);
      return group.map((mention): [Mention, string[]] => [mention, syllables]);
    }),
  );
}
