import { type AnnotatedCharacter, isHanCharacter } from '@tiantian/core';

const MAX_ROW_LENGTH = 5;

function splitPhrase(phrase: AnnotatedCharacter[]): AnnotatedCharacter[][] {
  const rowCount = Math.ceil(phrase.length / MAX_ROW_LENGTH);
  const rowLength = Math.ceil(phrase.length / rowCount);
  return Array.from({ length: rowCount }, (_, index) => phrase.slice(index * rowLength, (index + 1) * rowLength));
}

/** Splits a word at its punctuation, which is dropped, and then splits each long phrase into rows of similar length. */
export function splitWordIntoRows(characters: readonly AnnotatedCharacter[]): AnnotatedCharacter[][] {
  const phrases: AnnotatedCharacter[][] = [[]];
  for (const annotated of characters) {
    if (isHanCharacter(annotated.character)) phrases.at(-1)?.push(annotated);
    else phrases.push([]);
  }
  return phrases.flatMap(splitPhrase);
}
