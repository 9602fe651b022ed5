import { describe, expect, it } from 'vitest';

import { parsePolyline } from '../geometry/parsePolyline.fixture';
import { gradeStroke } from './gradeStroke';

const MEDIANS = {
  十: ['120,420 900,450', '500,820 510,-40'],
  三: ['320,650 720,680', '330,390 700,420', '120,130 920,150'],
  乚: ['300,700 310,200 700,200 620,480'],
  习: ['250,700 760,730 720,60 580,130', '330,560 450,470', '220,220 580,380'],
};

function gradePoints(character, points, { accepted = [], mode = 'trace' } = {}) {
  return gradeStroke(parsePolyline(points), MEDIANS[character].map(parsePolyline), accepted.map(parsePolyline), mode);
}

describe('gradeStroke', () => {
  it('accepts an unsteady, displaced stroke', () => {
    expect(gradePoints('十', '180,350 300,390 450,340 600,400 850,360')).toBe('correct');
  });

  it('accepts a stroke without its large Kaiti hook', () => {
    expect(gradePoints('乚', '300,700 300,210 680,160')).toBe('correct');
  });

  it('accepts a dot drawn vertically', () => {
    expect(gradePoints('习', '390,570 390,470', { accepted: MEDIANS.习.slice(0, 1) })).toBe('correct');
  });

  it('accepts a stroke that starts with a long, jittering press', () => {
    expect(gradePoints('十', `${'120,420 126,428 '.repeat(100)}900,450`)).toBe('correct');
  });

  it('reports a reversed stroke as wrongDirection', () => {
    expect(gradePoints('十', '900,450 120,420')).toBe('wrongDirection');
  });

  it('reports a later stroke of the same shape as wrongOrder', () => {
    expect(gradePoints('三', MEDIANS.三[1], { mode: 'recall' })).toBe('wrongOrder');
  });

  it('reports a reversed later stroke as wrongOrder', () => {
    expect(gradePoints('十', '510,-40 500,820')).toBe('wrongOrder');
  });

  it('reports a repeated stroke as mismatch', () => {
    expect(gradePoints('三', MEDIANS.三[0], { accepted: MEDIANS.三.slice(0, 1), mode: 'recall' })).toBe('mismatch');
  });

  it('rejects a third of the stroke', () => {
    expect(gradePoints('十', '120,420 380,430')).toBe('mismatch');
  });

  it('rejects a straight line for a stroke with a corner', () => {
    expect(gradePoints('习', '350,750 780,80', { mode: 'recall' })).toBe('mismatch');
  });

  it('rejects scribbling along the stroke', () => {
    expect(gradePoints('十', '120,420 900,450 120,430 900,440 120,410 900,460')).toBe('mismatch');
  });

  it('tolerates more offset in recall mode than in trace mode', () => {
    expect(gradePoints('十', '120,680 900,710', { mode: 'trace' })).toBe('mismatch');
    expect(gradePoints('十', '120,680 900,710', { mode: 'recall' })).toBe('correct');
  });

  it('follows the offset of the accepted strokes', () => {
    const lowStroke = '120,-110 920,-90';
    expect(gradePoints('三', lowStroke, { accepted: MEDIANS.三.slice(0, 2) })).toBe('mismatch');
    expect(gradePoints('三', lowStroke, { accepted: ['320,540 720,570', '330,260 700,290'] })).toBe('correct');
  });
});
