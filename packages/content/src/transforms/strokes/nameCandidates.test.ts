import { describe, expect, it } from 'vitest';

import { createGlyph } from './glyph';
import { listNameCandidates, type NameCorrections } from './nameCandidates';
import { loadStrokeSequences } from './strokeSequences';

const sequences = loadStrokeSequences();
const reason = 'Test';

function getCandidates(character: string, corrections: NameCorrections = {}) {
  const glyph = createGlyph(character, sequences.get(character) ?? '', { strokes: [], medians: [] });
  return listNameCandidates([glyph], corrections).get(glyph);
}

describe('listNameCandidates', () => {
  it('keeps both names of an ambiguous source code', () => {
    expect(getCandidates('山')).toEqual([['竖'], ['竖折', '竖弯'], ['竖']]);
  });

  it('ignores a source entry that contradicts the sequence', () => {
    expect(getCandidates('德')?.[3]).toEqual(['横', '提']);
  });

  it('applies a correction wherever its component occurs', () => {
    expect(getCandidates('仙', { 山: { names: { 2: '竖折' }, reason } })?.[3]).toEqual(['竖折']);
  });

  it("prefers a character's correction to that of its component", () => {
    const candidates = getCandidates('望', {
      望: { names: { 3: '竖提' }, reason },
      亡: { names: { 3: '竖折' }, reason },
    });
    expect(candidates?.[2]).toEqual(['竖提']);
  });

  it('rejects a correction that repeats the source', () => {
    expect(() => getCandidates('山', { 山: { names: { 1: '竖' }, reason } })).toThrow(
      'strokeNames.yaml: 山: the name of stroke 1 changes nothing',
    );
  });

  it('rejects a name of another class', () => {
    expect(() => getCandidates('山', { 山: { names: { 1: '横' }, reason } })).toThrow('changes nothing');
  });
});
