import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatSyllable, hasErhuaSuffix, parseSyllable } from './syllable';

it.each([
  ['hao', 3, 'hǎo'],
  ['shui', 3, 'shuǐ'],
  ['liu', 2, 'liú'],
  ['zhou', 1, 'zhōu'],
  ['guo', 2, 'guó'],
  ['lü', 4, 'lǜ'],
  ['lüe', 4, 'lüè'],
  ['ng', 2, 'ńg'],
  ['de', 5, 'de'],
])('formats %s with tone %i as %s', (plain, tone, expected) => {
  expect(formatSyllable({ plain, tone })).toBe(expected);
});

it('parses every syllable that it formats', () => {
  const plain = fc.stringMatching(/^(b|zh|l|j)?(a|ai|iao|ou|ui|iu|ü|üe|uang|ong|er)$/);
  fc.assert(
    fc.property(plain, fc.integer({ min: 1, max: 5 }), (letters, tone) => {
      expect(parseSyllable(formatSyllable({ plain: letters, tone }))).toEqual({ plain: letters, tone });
    }),
  );
});

it('does not take the syllable er for 儿化', () => {
  expect(['ér', 'huìr', 'gēr'].filter(hasErhuaSuffix)).toEqual(['huìr', 'gēr']);
});
