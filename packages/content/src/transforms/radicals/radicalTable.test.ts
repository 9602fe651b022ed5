import { describe, expect, it } from 'vitest';

import { loadStrokeSequences } from '../strokes/strokeSequences';
import { loadRadicals } from './radicalTable';

const radicals = loadRadicals();
const sequences = loadStrokeSequences();

describe('loadRadicals', () => {
  it('has the indexes 1 to 201', () => {
    expect(radicals.map(({ id }) => id)).toEqual(Array.from({ length: 201 }, (_, index) => index + 1));
  });

  it('orders the main forms by stroke count', () => {
    const strokeCounts = radicals.map(({ forms }) => forms[0]?.strokeCount ?? 0);
    expect(strokeCounts).toEqual([...strokeCounts].sort((left, right) => left - right));
  });

  it('gives each form the stroke count of its stroke sequence', () => {
    const mismatches = radicals
      .flatMap(({ forms }) => forms)
      .filter(({ form, strokeCount }) => (sequences.get(form)?.length ?? strokeCount) !== strokeCount);
    expect(mismatches).toEqual([]);
  });

  it.each([
    [64, { form: '木', strokeCount: 4, name: '木字旁' }],
    [77, { form: '氵', strokeCount: 3, name: '三点水' }],
    [108, { form: '皿', strokeCount: 5, name: '皿字底' }],
    [159, { form: '阝', strokeCount: 2, name: '右耳旁' }],
    [175, { form: '阝', strokeCount: 2, name: '左耳旁' }],
  ])('gives radical %i the form %o', (id, expected) => {
    expect(radicals[id - 1]?.forms).toContainEqual(expected);
  });
});
