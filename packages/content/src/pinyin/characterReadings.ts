import type { Lexicon } from '../sources/lexicon';
import { getDefaultReadings } from '../transforms/readings';
import { loadFormRelations } from '../transforms/standardForms';
import type { PinyinDictionary } from './annotateText';

/**
 * Creates a lookup of a character's readings, in the order of its entry in `lexicon`. A traditional or variant form
 * without an entry takes the order of its standard character.
 */
export function createReadingLookup(lexicon: Lexicon): PinyinDictionary['listReadings'] {
  const readingsByCharacter = new Map(
    lexicon.characters.map(({ character, readings }) => [character, readings.map(({ pinyin }) => pinyin)]),
  );

  function sortDefaultReadings(character: string): string[] {
    const readings = getDefaultReadings(character);
    const standardReadings = (loadFormRelations().get(character) ?? []).flatMap(
      ({ standard }) => readingsByCharacter.get(standard) ?? [],
    );
    return [...new Set([...standardReadings.filter((reading) => readings.includes(reading)), ...readings])];
  }

  return (character) => readingsByCharacter.get(character) ?? sortDefaultReadings(character);
}
