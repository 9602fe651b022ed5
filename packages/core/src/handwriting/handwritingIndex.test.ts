import { describe, expect, it } from 'vitest';

import { EMBEDDING_SIZE } from './embedding';
import { FEATURE_COUNT } from './features';
import { decodeHandwritingIndex, encodeHandwritingIndex, readTemplateStrokes } from './handwritingIndex';
import { DESCRIPTOR_SIZE } from './strokeDescriptor';

const projection = {
  weights: new Float32Array(EMBEDDING_SIZE * FEATURE_COUNT).fill(0.5),
  biases: new Float32Array(EMBEDDING_SIZE).fill(-2),
};
const embedding = Array(EMBEDDING_SIZE).fill(-7);
const bytes = encodeHandwritingIndex(projection, [
  { codePoint: 0x4e00, rarity: 0, embedding, strokeCoefficients: Array(DESCRIPTOR_SIZE).fill(300) },
  { codePoint: 0x20164, rarity: 100, embedding, strokeCoefficients: Array(2 * DESCRIPTOR_SIZE).fill(-32) },
]);
const index = decodeHandwritingIndex(bytes);

describe('handwriting index encoding', () => {
  it('preserves the projection', () => {
    expect(index.projection).toEqual(projection);
  });

  it('preserves code points outside the BMP', () => {
    expect([...index.codePoints]).toEqual([0x4e00, 0x20164]);
  });

  it('keeps each template’s strokes separate', () => {
    expect(readTemplateStrokes(index, 1).map(({ centerX }) => centerX)).toEqual([-0.5, -0.5]);
  });

  it('clamps a coefficient that exceeds a signed byte', () => {
    expect(index.strokeCoefficients[0]).toBe(127);
  });

  it('decodes bytes at an unaligned byteOffset', () => {
    expect(decodeHandwritingIndex(Uint8Array.from([9, ...bytes, 9]).subarray(1, -1))).toEqual(index);
  });

  it.each([0, 3, bytes.length - 1])('throws a RangeError when truncated to %i bytes', (byteCount) => {
    expect(() => decodeHandwritingIndex(bytes.subarray(0, byteCount))).toThrow(RangeError);
  });
});
