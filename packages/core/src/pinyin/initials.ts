/** The initials in the order that school teaches. */
export const INITIALS = 'b p m f d t n l g k h j q x zh ch sh r z c s y w'.split(' ');

/** The letters that start a syllable without an initial. */
export const ZERO_INITIAL_LETTERS = [...'aoe'];

/** The 音序 letters. No syllable starts with I, U or V. */
export const INDEX_LETTERS = [...'ABCDEFGHJKLMNOPQRSTWXYZ'];

/** Returns the element of INITIALS or ZERO_INITIAL_LETTERS under which `pinyinPlain` is listed. */
export function getInitial(pinyinPlain: string): string {
  // NFD files ê under e.
  return /^[zcs]h/.exec(pinyinPlain)?.[0] ?? pinyinPlain.normalize('NFD').charAt(0);
}

/** Returns the 音序 of `pinyinPlain`: its first letter as a capital, so "chuan" is under C. */
export function getIndexLetter(pinyinPlain: string): string {
  return getInitial(pinyinPlain).charAt(0).toUpperCase();
}
