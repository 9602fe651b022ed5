import { describe, expect, it } from 'vitest';

import { parsePolyline } from './parsePolyline.fixture';
import { simplifyPolyline } from './simplify';

describe('simplifyPolyline', () => {
  it('drops deviations within the tolerance and keeps corners', () => {
    expect(simplifyPolyline(parsePolyline('0,0 5,1 10,0 9,5 10,10'), 2)).toEqual(parsePolyline('0,0 10,0 10,10'));
  });

  it.each([
    ['a closed loop', '0,0 10,0 10,10 0,10 0,0'],
    ['a line that reverses along itself', '0,0 20,0 10,0'],
  ])('keeps the vertices of %s', (_, points) => {
    expect(simplifyPolyline(parsePolyline(points), 2)).toEqual(parsePolyline(points));
  });
});
