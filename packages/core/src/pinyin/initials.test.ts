import { expect, it } from 'vitest';

import { getIndexLetter, getInitial } from './initials';

it.each([
  ['chuan', 'ch'],
  ['cuan', 'c'],
  ['er', 'e'],
  ['ê', 'e'],
])('lists %s under the initial %s', (syllable, expected) => {
  expect(getInitial(syllable)).toBe(expected);
});

it('lists chuan under the index letter C', () => {
  expect(getIndexLetter('chuan')).toBe('C');
});
