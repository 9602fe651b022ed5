import type { StrokeClass } from '@tiantian/core';

import type { Median } from '../sources/strokeOutlines';
import { getChord, measureStraightness } from '../transforms/strokes/geometry';
import type { Glyph, GlyphConflict } from '../transforms/strokes/glyph';

type Range = [minimum: number, maximum: number];

interface ClassShape {
  strokeClass: StrokeClass;
  /** The chord's direction in degrees: 0 is rightward and 90 downward. */
  angle: Range;
  straightness: Range;
}

/** The ranges overlap because the shapes do: in Kaiti, a short 竖, a short 撇 and a left 点 look alike. */
const CLASS_SHAPES: readonly ClassShape[] = [
  { strokeClass: 1, angle: [-82, 9], straightness: [0.8, Infinity] },
  { strokeClass: 2, angle: [50, 130], straightness: [0.78, Infinity] },
  { strokeClass: 2, angle: [90, 135], straightness: [0.5, 0.78] }, // With a hook.
  { strokeClass: 3, angle: [88, 175], straightness: [0.74, Infinity] },
  { strokeClass: 4, angle: [-7, 125], straightness: [0.82, Infinity] },
  { strokeClass: 5, angle: [-20, 140], straightness: [0, 0.94] },
];

function isInRange(value: number, [minimum, maximum]: Range): boolean {
  return value >= minimum && value <= maximum;
}

/** Lists the classes that a stroke with `median` may have. */
function classifyMedian(median: Median): StrokeClass[] {
  const chord = getChord(median);
  const angle = (Math.atan2(-chord.y, chord.x) * 180) / Math.PI;
  const straightness = measureStraightness(median);
  return CLASS_SHAPES.filter(
    (shape) => isInRange(angle, shape.angle) && isInRange(straightness, shape.straightness),
  ).map((shape) => shape.strokeClass);
}

/** Describes each difference between a glyph's medians and its standard sequence. */
export function findClassConflicts({ character, medians, sequence }: Glyph): GlyphConflict[] {
  if (medians.length !== sequence.length) {
    return [{ character, message: `has ${medians.length} strokes, expected ${sequence.length}` }];
  }
  return medians.flatMap((median, index) => {
    const expectedClass = Number(sequence[index]);
    const isMatch = classifyMedian(median).some((strokeClass) => strokeClass === expectedClass);
    return isMatch ? [] : [{ character, message: `stroke ${index + 1} lacks the shape of class ${expectedClass}` }];
  });
}
