import { expect, it } from 'vitest';

import { cleanListName, findListNameError } from './listNames';

it.each(['', '  ', '\u3000\n', '\u200b'])('rejects %j as empty', (name) => {
  expect(findListNameError(name, [])).toBe('empty');
});

it('accepts 30 code points outside the BMP', () => {
  expect(findListNameError('𠳐'.repeat(30), [])).toBeNull();
});

it('rejects 31 code points', () => {
  expect(findListNameError('a'.repeat(31), [])).toBe('tooLong');
});

it.each(['week 3', ' WEEK  3 ', 'Ｗｅｅｋ　３'])('rejects %j as a duplicate of "Week 3"', (name) => {
  expect(findListNameError(name, ['Week 3'])).toBe('duplicate');
});

it('keeps full-width punctuation in a stored name', () => {
  expect(cleanListName(' 第三周（上） ')).toBe('第三周（上）');
});
