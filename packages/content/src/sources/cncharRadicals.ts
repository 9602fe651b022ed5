import radicalPlugin from 'cnchar-radical';

import { memoize } from '../memoize';

export interface CncharRadicalEntry {
  radical: string;
  /** The Chinese name, such as 上中下结构. */
  structureName: string | undefined;
}

/** Returns the entries of cnchar-radical, which follows dictionaries that predate GF 0012. */
export const loadCncharRadicals = memoize((): Map<string, CncharRadicalEntry> => {
  const { radical: listsByRadical, struct: structureNames } = radicalPlugin.dict;
  const entries = new Map<string, CncharRadicalEntry>();
  for (const [radical, list] of Object.entries(listsByRadical)) {
    // A list such as "2:卧a卞b" follows each character with its structure code.
    for (const [, character = '', code = ''] of list.matchAll(/(\p{Script=Han})([a-z])/gu)) {
      entries.set(character, { radical, structureName: structureNames[code] });
    }
  }
  return entries;
});
