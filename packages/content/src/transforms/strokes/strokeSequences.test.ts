import { describe, expect, it } from 'vitest';

import { listCharacters } from '../characterSet';
import { deriveSequence, loadStrokeSequences } from './strokeSequences';

const sequences = loadStrokeSequences();

describe('loadStrokeSequences', () => {
  it('gives every character a sequence of the five classes', () => {
    expect(listCharacters().filter((character) => !/^[1-5]+$/.test(sequences.get(character) ?? ''))).toEqual([]);
  });

  it('counts 14 strokes in 膍', () => {
    expect(sequences.get('膍')).toHaveLength(14);
  });

  it('applies a correction to the source', () => {
    expect(sequences.get('邶')).toBe('2111552');
  });

  it('derives a character that the source lacks from its components', () => {
    expect(sequences.get('𬇕')).toBe('441153');
  });

  it('writes the 提 of 车 last on the left', () => {
    expect(sequences.get('𫐄')).toBe('1521135');
  });

  it('writes 凵 after its content', () => {
    expect(sequences.get('𠙶')).toBe('5252');
  });
});

describe('deriveSequence', () => {
  it('returns null if a component has no sequence', () => {
    expect(deriveSequence('好', new Map([['子', '521']]))).toBeNull();
  });
});
