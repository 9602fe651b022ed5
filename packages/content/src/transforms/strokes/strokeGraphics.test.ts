import { STROKE_GLYPHS } from '@tiantian/core';
import { describe, expect, it } from 'vitest';

import { loadStandardLevels } from '../../sources/mojidata';
import { loadStrokeGraphics } from './strokeGraphics';
import { loadStrokeSequences } from './strokeSequences';

const graphics = loadStrokeGraphics();

describe('loadStrokeGraphics', () => {
  it('covers every level-1 character', () => {
    const missing = [...loadStandardLevels()].filter(([character, level]) => level === 1 && !graphics.has(character));
    expect(missing).toEqual([]);
  });

  it('covers at least 6,800 standard characters', () => {
    const covered = [...loadStandardLevels().keys()].filter((character) => graphics.has(character));
    expect(covered.length).toBeGreaterThanOrEqual(6800);
  });

  it('has one path, median and name for each stroke of the sequence', () => {
    const inconsistent = [...graphics].filter(([character, { strokes, medians, strokeTypes }]) =>
      [strokes, medians, strokeTypes].some(({ length }) => length !== loadStrokeSequences().get(character)?.length),
    );
    expect(inconsistent.map(([character]) => character)).toEqual([]);
  });

  it('uses all 32 names', () => {
    const names = new Set([...graphics.values()].flatMap((entry) => entry.strokeTypes));
    expect(names).toEqual(new Set(Object.keys(STROKE_GLYPHS)));
  });

  it('omits a character that is drawn in a non-standard form', () => {
    expect(graphics.has('瞋')).toBe(false);
  });

  it.each([
    ['肠', [166, 231, 237, 213, 452, 557, 686]],
    ['滚', [209, 121, 156, 517, 374, 440, 654, 526, 643, 495, 471, 783, 538]],
    ['盖', [340, 630, 323, 336, 475, 206, 242, 286, 429, 556, 127]],
    ['翰', [169, 277, 131, 191, 199, 213, 66, 261, 616, 660, 466, 449, 408, 658, 651, 633]],
  ])('orders the strokes of %s as the standard does', (character, expectedStartXs) => {
    expect(graphics.get(character)?.medians.map((median) => median[0]?.[0])).toEqual(expectedStartXs);
  });

  it.each([
    ['肠', '撇 横折钩 横 横 横折折折钩 撇 撇'],
    ['队', '横撇弯钩 竖 撇 捺'],
    ['凹', '竖 横折折 竖 横折 横'],
    ['朵', '撇 横折弯 横 竖 撇 捺'],
    ['山', '竖 竖折 竖'],
    ['西', '横 竖 横折 撇 竖弯 横'],
    ['巨', '横 横折 横 竖折'],
    ['九', '撇 横折弯钩'],
    ['几', '撇 横折弯钩'],
    ['风', '撇 横斜钩 撇 点'],
    ['心', '点 卧钩 点 点'],
    ['成', '横 撇 横折钩 斜钩 撇 点'],
    ['你', '撇 竖 撇 横钩 竖钩 撇 点'],
    ['水', '竖钩 横撇 撇 捺'],
    ['字', '点 点 横钩 横撇 弯钩 横'],
    ['好', '撇点 撇 横 横撇 弯钩 横'],
    ['边', '横折钩 撇 点 横折折撇 捺'],
    ['专', '横 横 竖折撇 点'],
    ['虾', '竖 横折 横 竖 提 点 横 竖 点'],
    ['門', '竖 横折 横 横 竖 横折钩 横 横'],
  ])('names the strokes of %s as the textbooks do', (character, expectedNames) => {
    expect(graphics.get(character)?.strokeTypes.join(' ')).toBe(expectedNames);
  });

  it('names the strokes of a character without usable source codes by shape', () => {
    expect(graphics.get('德')?.strokeTypes.join(' ')).toBe('撇 撇 竖 横 竖 竖 横折 竖 竖 横 横 点 卧钩 点 点');
  });
});
