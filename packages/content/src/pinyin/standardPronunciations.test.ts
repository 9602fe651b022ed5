import { describe, expect, it } from 'vitest';

import { resolveCorrections } from './standardPronunciations';

describe('resolveCorrections', () => {
  it('keeps the pronunciations of a homograph in table order', () => {
    expect(resolveCorrections(['东西(xi)', '东西(xī)']).get('东西')).toEqual([
      ['dōng', 'xi'],
      ['dōng', 'xī'],
    ]);
  });

  it('rejects a correction that changes nothing', () => {
    expect(() => resolveCorrections(['中(zhōng)国'])).toThrow('wordPinyin.yaml: 中国: the correction changes nothing');
  });

  it('rejects a syllable that is not a reading of its character', () => {
    expect(() => resolveCorrections(['中(zōng)国'])).toThrow('中国: a syllable is not a reading of its character');
  });
});
