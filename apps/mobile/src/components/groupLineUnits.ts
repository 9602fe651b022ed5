import type { AnnotatedCharacter } from '@tiantian/core';

const OPENING_PUNCTUATION = '“‘（《';

/**
 * Splits text into the units between which a line may break. Closing punctuation and the 儿 of 儿化 stay with the
 * character before them, and opening punctuation stays with the character after it.
 */
export function groupLineUnits(characters: readonly AnnotatedCharacter[]): AnnotatedCharacter[][] {
  const units: AnnotatedCharacter[][] = [];
  let followsOpeningMark = false;
  for (const annotated of characters) {
    const isOpeningMark = OPENING_PUNCTUATION.includes(annotated.character);
    const canStartLine = !followsOpeningMark && (isOpeningMark || annotated.pinyin !== '');
    const currentUnit = units.at(-1);
    if (canStartLine || !currentUnit) units.push([annotated]);
    else currentUnit.push(annotated);
    followsOpeningMark = isOpeningMark;
  }
  return units;
}
