import { describe, expect, it } from 'vitest';

import { restoreFullTone } from './baseReadings';

describe('restoreFullTone', () => {
  it('returns the listed reading of a neutral syllable', () => {
    expect(restoreFullTone('部分', '分', 'fen')).toBe('fèn');
  });

  it('applies to a longer word that contains the listed word', () => {
    expect(restoreFullTone('白头发', '发', 'fa')).toBe('fà');
  });

  it('leaves the other characters of the word unchanged', () => {
    expect(restoreFullTone('答应', '答', 'dā')).toBe('dā');
  });
});
