/** In UTF-16 units. Longer than any textbook lesson that a parent might paste. */
export const MAX_QUERY_LENGTH = 5000;
export const MAX_CHARACTER_RESULTS = 200;
export const MAX_WORD_RESULTS = 50;
/** Words are searched in this many leading characters of a pasted text; every substring is a database lookup. */
export const MAX_WORD_SEARCH_LENGTH = 24;
/** In code points, including the comma of a two-part saying. The content build rejects longer words. */
export const MAX_WORD_LENGTH = 12;
