import { describe, expect, it } from 'vitest';

import { applyRadicalCorrections } from './radicalCorrections';
import { deriveRadicals } from './radicalRules';

const index = new Map([...'思河'].map((character) => [character, deriveRadicals(character)]));

describe('applyRadicalCorrections', () => {
  it.each([
    ['promote', '心', '心田'],
    ['replace', '十', '十心'],
    ['add', '十', '田心十'],
    ['remove', '心', '田'],
  ] as const)('%s %s turns 田心 into %s', (action, form, expected) => {
    const occurrences = applyRadicalCorrections(index, [{ action, form, character: '思' }]).get('思');
    expect(occurrences?.map(({ radical }) => radical.form).join('')).toBe(expected);
  });

  it.each([
    ['promote', '田'],
    ['replace', '田'],
    ['add', '心'],
    ['remove', '十'],
  ] as const)('rejects a redundant %s', (action, form) => {
    expect(() => applyRadicalCorrections(index, [{ action, form, character: '思' }])).toThrow(
      `corrections/radicals.yaml: 思: ${action} "${form}" changes nothing`,
    );
  });

  it('rejects the removal of the only radical', () => {
    expect(() => applyRadicalCorrections(index, [{ action: 'remove', form: '氵', character: '河' }])).toThrow('河');
  });

  it('rejects a form that is not in the radical table', () => {
    expect(() => applyRadicalCorrections(index, [{ action: 'add', form: '可', character: '河' }])).toThrow(
      '"可" is not a radical form',
    );
  });
});
