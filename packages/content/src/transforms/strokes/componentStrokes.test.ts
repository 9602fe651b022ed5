import { describe, expect, it } from 'vitest';

import { locateComponents } from './componentStrokes';
import { loadStrokeSequences } from './strokeSequences';

const sequences = loadStrokeSequences();

function findStrokeIndexes(character: string, component: string) {
  const components = locateComponents(character, sequences.get(character) ?? '');
  return components.find((entry) => entry.component === component)?.strokeIndexes;
}

describe('locateComponents', () => {
  it('locates a nested component', () => {
    expect(findStrokeIndexes('湖', '口')).toEqual([5, 6, 7]);
  });

  it('locates a first operand that is written last', () => {
    expect(findStrokeIndexes('边', '辶')).toEqual([2, 3, 4]);
  });

  it('locates an enclosure that its content interrupts', () => {
    expect(findStrokeIndexes('国', '囗')).toEqual([0, 1, 7]);
  });

  it('locates a component whose order changes on the left', () => {
    expect(findStrokeIndexes('轮', '车')).toEqual([0, 1, 2, 3]);
  });

  it('omits a component whose strokes the sequence does not determine', () => {
    expect(findStrokeIndexes('巨', '匚')).toBeUndefined();
  });
});
