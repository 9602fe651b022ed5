import { listHanCharacters } from '@tiantian/core';
import { pinyin } from 'pinyin-pro';

import type { MarkedText } from '../sources/markedText';
import { getAttestedReadings, getDefaultReadings } from '../transforms/readings';
import { applyToneChanges } from './toneChanges';
import { isFormOfReading, listSourcePronunciations } from './wordPronunciations';

/** The character and reading under which the lexicon files a word or a definition. */
export interface FiledReading {
  character: string;
  pinyin: string;
}

function isAttested(character: string, syllable: string): boolean {
  return getAttestedReadings(character).some((reading) => isFormOfReading(character, syllable, reading));
}

export function listValidPronunciations(word: string): string[][] {
  const characters = [...word];
  return listSourcePronunciations(word).filter((syllables) =>
    characters.every((character, index) => isAttested(character, syllables[index] ?? '')),
  );
}

export function guessSyllables(characters: readonly string[]): string[] {
  const guesses = pinyin(characters.join(''), { type: 'array', toneSandhi: false });
  return characters.map((character, index) => {
    const guess = guesses[index] ?? '';
    return isAttested(character, guess) ? guess : (getDefaultReadings(character)[0] ?? '');
  });
}

/** Returns one syllable for each Han character of `word`. */
export function getWordSyllables(word: MarkedText, filedReadings: readonly FiledReading[]): string[] {
  const characters = listHanCharacters(word.text);
  const applyConstraints = (syllables: readonly string[]): string[] =>
    syllables.map((syllable, index) => {
      const filed = filedReadings.find(({ character }) => character === characters[index]);
      const isSatisfied =
        !filed ||
        syllables.some(
          (other, otherIndex) =>
            characters[otherIndex] === filed.character && isFormOfReading(filed.character, other, filed.pinyin),
        );
      return word.overrides.get(index) ?? (isSatisfied ? syllable : filed.pinyin);
    });
  const candidates = listValidPronunciations(word.text);
  const syllables =
    candidates.find((candidate) => applyConstraints(candidate).join() === candidate.join()) ??
    applyConstraints(candidates[0] ?? guessSyllables(characters));
  return applyToneChanges(characters, syllables).map((syllable, index) => word.overrides.get(index) ?? syllable);
}
