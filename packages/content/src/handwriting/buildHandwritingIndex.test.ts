import { createRandom, decodeHandwritingIndex, MAX_HANDWRITING_STROKES, recognizeCharacter } from '@tiantian/core';
import { describe, expect, it } from 'vitest';

import { loadStandardLevels } from '../sources/mojidata';
import { buildHandwritingIndex, readScreenMedians } from './buildHandwritingIndex';
import { distortCharacter } from './distortion';
import { mergeStrokes, omitStroke, shuffleStrokes, splitStroke } from './strokeEdits';

// The standard table starts with the characters of fewest strokes, which are the easiest to confuse.
const CHARACTERS = [...loadStandardLevels().keys()].slice(0, 600);
const CHARACTER_WITHOUT_STROKE_DATA = '龘';
const bytes = buildHandwritingIndex([...CHARACTERS, CHARACTER_WITHOUT_STROKE_DATA]);
const rebuiltBytes = buildHandwritingIndex([...CHARACTERS, CHARACTER_WITHOUT_STROKE_DATA]);
const index = decodeHandwritingIndex(bytes);

const listCandidates = (strokes) =>
  recognizeCharacter(index, strokes, 5).map((codePoint) => String.fromCodePoint(codePoint));
const createScribble = (pointCount, random) => Array.from({ length: pointCount }, () => [random(), random()]);

describe('buildHandwritingIndex', () => {
  it('indexes only the characters that have stroke data', () => {
    expect(String.fromCodePoint(...index.codePoints)).toBe(CHARACTERS.join(''));
  });

  it('is deterministic', () => {
    expect(Buffer.compare(rebuiltBytes, bytes)).toBe(0);
  });
});

describe('recognizeCharacter with a built index', () => {
  it.each([
    ['shuffled and reversed strokes', shuffleStrokes],
    ['two merged strokes', mergeStrokes],
    ['a split stroke', splitStroke],
    ['an omitted stroke', omitStroke],
    ['distorted strokes', distortCharacter],
  ])('finds at least 95 of 100 characters with %s', (_, editStrokes) => {
    const random = createRandom(1);
    const missed = CHARACTERS.slice(-100).filter(
      (character) => !listCandidates(editStrokes(readScreenMedians(character), random)).includes(character),
    );
    expect(missed.length).toBeLessThanOrEqual(5);
  });

  it.each([
    ['一', 'an exactly horizontal line', '[[[0,5],[90,5]]]'],
    ['十', 'two reversed lines in the wrong order', '[[[50,100],[50,0]], [[100,45],[0,45]]]'],
    ['口', 'one closed stroke', '[[[0,0],[0,80],[90,80],[90,0],[0,0]]]'],
    ['口', 'four lines', '[[[0,0],[90,0]], [[0,80],[90,80]], [[0,0],[0,80]], [[90,0],[90,80]]]'],
  ])('ranks %s first when drawn as %s', (character, _, strokesJson) => {
    expect(listCandidates(JSON.parse(strokesJson))[0]).toBe(character);
  });

  it.each(['[]', '[[]]', '[[[5,5]]]', '[[[5,5],[5,5]], [[9,9]]]'])('returns no candidates for %s', (strokesJson) => {
    expect(listCandidates(JSON.parse(strokesJson))).toEqual([]);
  });

  it('counts a tap beside other strokes as a dot', () => {
    const medians = readScreenMedians('太');
    expect(listCandidates(medians.with(3, [medians[3][1]]))[0]).toBe('太');
  });

  it('returns distinct candidates for a scribble of 5,000 points', () => {
    expect(new Set(listCandidates([createScribble(5000, createRandom(1))])).size).toBe(5);
  });

  it('ignores strokes beyond MAX_HANDWRITING_STROKES', () => {
    const random = createRandom(1);
    const strokes = Array.from({ length: 200 }, () => createScribble(3, random));
    expect(listCandidates(strokes)).toEqual(listCandidates(strokes.slice(0, MAX_HANDWRITING_STROKES)));
  });
});
