import { expect, it } from 'vitest';

import { addRecentItem } from './recentItems';

function viewCharacters(charIds) {
  return charIds.reduce((items, charId) => addRecentItem(items, charId, new Date(0)), []).map((item) => item.charId);
}

it('moves a character that is viewed again to the front', () => {
  expect(viewCharacters([1, 2, 3, 1])).toEqual([1, 3, 2]);
});

it('drops the oldest recent item after 20', () => {
  const charIds = Array.from({ length: 21 }, (_, index) => index + 1);
  expect(viewCharacters(charIds)).toEqual(charIds.slice(1).reverse());
});
