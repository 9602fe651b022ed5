import { expect, it } from '@jest/globals';

import { splitWordIntoRows } from './splitWordIntoRows';

it.each([
  ['晴朗', ['晴朗']],
  ['桃李满天下', ['桃李满天下']],
  ['玉不琢，不成器', ['玉不琢', '不成器']],
  ['初生牛犊不怕虎', ['初生牛犊', '不怕虎']],
])('splits %s into %j', (word, expectedRows) => {
  const rows = splitWordIntoRows([...word].map((character) => ({ character, pinyin: '' })));
  expect(rows.map((row) => row.map(({ character }) => character).join(''))).toEqual(expectedRows);
});
