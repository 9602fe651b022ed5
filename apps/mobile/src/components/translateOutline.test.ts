import { expect, it } from '@jest/globals';

import { translateOutline } from './translateOutline';

it.each([
  ['M330 202q31-27 69-68z', 'M430 202q31-27 69-68z'],
  ['M330-20l5 5z', 'M430-20l5 5z'],
  ['M-2.5 7l5 5z', 'M97.5 7l5 5z'],
])('moves %s by 100 to %s', (outline, expected) => {
  expect(translateOutline(outline, 100)).toBe(expected);
});
