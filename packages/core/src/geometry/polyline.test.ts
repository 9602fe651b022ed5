import { describe, expect, it } from 'vitest';

import { parsePolyline } from './parsePolyline.fixture';
import { measureLength, resamplePolyline } from './polyline';

describe('measureLength', () => {
  it('sums the segment lengths', () => {
    expect(measureLength(parsePolyline('0,0 3,4 3,10'))).toBe(11);
  });
});

describe('resamplePolyline', () => {
  it('spaces points evenly around a corner', () => {
    expect(resamplePolyline(parsePolyline('0,0 3,0 3,3'), 4)).toEqual(parsePolyline('0,0 2,0 3,1 3,3'));
  });

  it('ignores repeated points', () => {
    expect(resamplePolyline(parsePolyline('0,0 0,0 4,0 4,0'), 3)).toEqual(parsePolyline('0,0 2,0 4,0'));
  });

  it('repeats a single point', () => {
    expect(resamplePolyline(parsePolyline('1,2'), 3)).toEqual(parsePolyline('1,2 1,2 1,2'));
  });
});
