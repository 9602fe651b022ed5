const HAN_CHARACTER_PATTERN = /^\p{Script=Han}$/u;

export function isHanCharacter(character: string): boolean {
  return HAN_CHARACTER_PATTERN.test(character);
}

/** Returns the Han characters of `text` in order, one element per code point. */
export function listHanCharacters(text: string): string[] {
  return text.match(/\p{Script=Han}/gu) ?? [];
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns the dictionary ID of `character`, which is its Unicode code point. */
export function getCharId(character: string): number {
  const codePoint = character.codePointAt(0);
  if (codePoint === undefined) throw new RangeError('character must not be empty');
  return codePoint;
}
