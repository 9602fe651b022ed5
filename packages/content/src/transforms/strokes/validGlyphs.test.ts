import { describe, expect, it } from 'vitest';

import type { OrderCorrection } from './strokeOrder';
import { loadStrokeSequences } from './strokeSequences';
import { listValidGlyphs } from './validGlyphs';

const sequences = loadStrokeSequences();

function listValidCharacters(characters: string, corrections: Record<string, Partial<OrderCorrection>> = {}) {
  const defaults = { join: [], reverse: [], order: [], exclude: false, reason: 'Test' };
  const glyphs = listValidGlyphs(
    new Map([...sequences].filter(([character]) => characters.includes(character))),
    new Map(Object.entries(corrections).map(([character, correction]) => [character, { ...defaults, ...correction }])),
  );
  return glyphs.map((glyph) => glyph.character);
}

describe('listValidGlyphs', () => {
  it('rejects a standard character whose median contradicts its class', () => {
    expect(() => listValidCharacters('肠')).toThrow('肠: stroke 6 lacks the shape of class 3');
  });

  it('rejects a standard character with the wrong stroke count', () => {
    expect(() => listValidCharacters('苧')).toThrow('苧: has 9 strokes, expected 8');
  });

  it('rejects two swapped strokes of the same class', () => {
    expect(() => listValidCharacters('明晴时昨', { 时: { order: [4, 3] } })).toThrow(
      '时: strokes 3 and 4 are swapped in component 日',
    );
  });

  it('rejects two swapped components with the same sequence', () => {
    expect(() => listValidCharacters('林淋琳禁', { 林: { order: [5, 6, 7, 8, 1, 2, 3, 4] } })).toThrow(
      '林: strokes 1 and 5 are swapped in component 林',
    );
  });

  it('omits a non-standard character with a conflict', () => {
    expect(listValidCharacters('大為')).toEqual(['大']);
  });

  it('rejects a correction that leaves a conflict in a non-standard character', () => {
    expect(() => listValidCharacters('為', { 為: { order: [2, 1] } })).toThrow('strokeOrder.yaml: 為: has');
  });

  it('omits an excluded character', () => {
    expect(listValidCharacters('大肠', { 肠: { exclude: true } })).toEqual(['大']);
  });

  it('rejects a correction of a character without outlines', () => {
    expect(() => listValidCharacters('大', { 𬇕: { exclude: true } })).toThrow('𬇕: the source has no outlines');
  });
});
