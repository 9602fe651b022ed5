import { getCharId } from '@tiantian/core';

import { memoize } from '../memoize';
import { loadStandardLevels } from '../sources/mojidata';
import { loadUnihanReadings } from '../sources/unihanReadings';

const FIRST_BASIC_CODE_POINT = 0x4e00;
const LAST_BASIC_CODE_POINT = 0x9fa5;

/** Lists the dictionary's characters by code point: the standard ones, and those in U+4E00–9FA5 that have a reading. */
export const listCharacters = memoize((): string[] => {
  const basicCharacters = [...loadUnihanReadings().kMandarin.keys()].filter((character) => {
    const codePoint = getCharId(character);
    return codePoint >= FIRST_BASIC_CODE_POINT && codePoint <= LAST_BASIC_CODE_POINT;
  });
  const characters = new Set([...loadStandardLevels().keys(), ...basicCharacters]);
  return [...characters].sort((left, right) => getCharId(left) - getCharId(right));
});
