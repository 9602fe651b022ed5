import { countCodePoints } from '../text/han';
import { normalizeInput } from '../text/normalizeInput';

export const MAX_LIST_NAME_LENGTH = 30;

export type ListNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns the form in which a typed list name is stored. */
export function cleanListName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Names that differ only in case, character width or invisible characters have the same key. */
function getComparisonKey(name: string): string {
  return cleanListName(normalizeInput(name)).toLowerCase();
}

export function findListNameError(input: string, otherNames: readonly string[]): ListNameError | null {
  const name = cleanListName(input);
  const key = getComparisonKey(name);
  if (key === '') return 'empty';
  if (countCodePoints(name) > MAX_LIST_NAME_LENGTH) return 'tooLong';
  return otherNames.some((otherName) => getComparisonKey(otherName) === key) ? 'duplicate' : null;
}
