import { describe, expect, it } from 'vitest';

import { parsePolyline } from '../geometry/parsePolyline.fixture';
import { assignStrokes, warpTemplate } from './strokeAssignment';
import { encodeStroke, readDescriptor } from './strokeDescriptor';
import { listHypotheses } from './strokeHypotheses';

// The strokes of 口 in normalized coordinates.
const LEFT = '-0.6,-0.6 -0.6,0.6';
const TOP_RIGHT = '-0.6,-0.6 0.6,-0.6 0.6,0.6';
const BOTTOM = '-0.6,0.6 0.6,0.6';
const TEMPLATE = [LEFT, TOP_RIGHT, BOTTOM].map((points) => readDescriptor(encodeStroke(parsePolyline(points)), 0));
const assignDrawing = (strokes, template = TEMPLATE) =>
  assignStrokes(listHypotheses(strokes.map(parsePolyline)), template);
const exactCost = assignDrawing([LEFT, TOP_RIGHT, BOTTOM]).cost;

describe('assignStrokes', () => {
  it('ignores stroke order and direction', () => {
    expect(assignDrawing([BOTTOM, '0.6,0.6 0.6,-0.6 -0.6,-0.6', LEFT]).cost).toBeCloseTo(exactCost);
  });

  it('pairs the parts of a joined stroke with separate template strokes', () => {
    expect(assignDrawing([`${LEFT} 0.6,0.6`, TOP_RIGHT]).pairs).toHaveLength(3);
  });

  it('pairs both halves of a split stroke with one template stroke', () => {
    const { pairs } = assignDrawing(['-0.6,-0.6 0.55,-0.6', '0.6,-0.55 0.6,0.6', LEFT, BOTTOM]);
    expect(pairs.find((pair) => pair.templateStroke === TEMPLATE[1]).hypothesis.segmentIds).toEqual([0, 1]);
  });

  it('pairs a drawn stroke only once', () => {
    expect(assignDrawing([LEFT], [TEMPLATE[0], { ...TEMPLATE[0] }]).pairs).toHaveLength(1);
  });

  it('increases the cost for a missing stroke', () => {
    expect(assignDrawing([LEFT, TOP_RIGHT]).cost).toBeGreaterThan(
      assignDrawing([LEFT, TOP_RIGHT], TEMPLATE.slice(0, 2)).cost,
    );
  });
});

describe('warpTemplate', () => {
  it('reduces the cost of strokes that are displaced together', () => {
    const drawing = [LEFT, TOP_RIGHT, BOTTOM];
    const displaced = TEMPLATE.map((stroke) => ({ ...stroke, centerX: stroke.centerX + 0.3 }));
    const assignment = assignDrawing(drawing, displaced);
    expect(assignDrawing(drawing, warpTemplate(displaced, assignment)).cost).toBeLessThan(assignment.cost);
  });
});
