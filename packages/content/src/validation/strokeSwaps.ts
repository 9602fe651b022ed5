import { groupBy } from '@tiantian/core';

import type { Median } from '../sources/strokeOutlines';
import { getPoint, getSquaredDistance } from '../transforms/strokes/geometry';
import type { Glyph, GlyphConflict } from '../transforms/strokes/glyph';

/** With fewer occurrences of a component, no majority shows which order is right. */
const MIN_OCCURRENCE_COUNT = 3;

/** Keeps normalization from stretching a flat component, such as 灬, to a square. */
const MIN_COMPONENT_SIZE = 120;

/** A swap is reported if it reduces the two strokes' squared distance from the typical layout to this fraction. */
const MAX_DISTANCE_RATIO = 0.5;

/** For each stroke, the coordinates of its two ends relative to the component's bounding box. */
type Layout = number[][];

interface Occurrence {
  character: string;
  component: string;
  sequence: string;
  strokeIndexes: number[];
  layout: Layout;
}

function normalizeCoordinates(coordinates: readonly number[]): number[] {
  const minimum = Math.min(...coordinates);
  const maximum = Math.max(...coordinates);
  const size = Math.max(maximum - minimum, MIN_COMPONENT_SIZE);
  return coordinates.map((coordinate) => (coordinate - (minimum + maximum) / 2) / size);
}

function getLayout(medians: readonly Median[]): Layout {
  const ends = [...medians.map((median) => getPoint(median, 0)), ...medians.map((median) => getPoint(median, -1))];
  const coordinates = [
    ...normalizeCoordinates(ends.map((end) => end.x)),
    ...normalizeCoordinates(ends.map((end) => end.y)),
  ];
  return medians.map((_, strokeIndex) => coordinates.filter((_, index) => index % medians.length === strokeIndex));
}

function listOccurrences({ character, sequence, medians, components }: Glyph): Occurrence[] {
  return components
    .filter(({ strokeIndexes }) => strokeIndexes.length > 1)
    .map(({ component, strokeIndexes }) => ({
      character,
      component,
      sequence: strokeIndexes.map((index) => sequence[index]).join(''),
      strokeIndexes,
      layout: getLayout(medians.filter((_, index) => strokeIndexes.includes(index))),
    }));
}

/** Returns the middle value of each coordinate, which a minority of wrong orders does not affect. */
function getTypicalLayout(layouts: readonly Layout[]): Layout {
  const [firstLayout = []] = layouts;
  return firstLayout.map((coordinates, strokeIndex) =>
    coordinates.map((_, coordinateIndex) => {
      const values = new Float64Array(layouts.map((layout) => layout[strokeIndex]?.[coordinateIndex] ?? 0)).sort();
      return values[Math.floor(values.length / 2)] ?? 0;
    }),
  );
}

function findSwapsInOccurrence(
  { character, component, strokeIndexes, layout }: Occurrence,
  typicalLayout: Layout,
): GlyphConflict[] {
  const getDistance = (actualIndex: number, typicalIndex: number): number =>
    getSquaredDistance(layout[actualIndex] ?? [], typicalLayout[typicalIndex] ?? []);
  const swaps: GlyphConflict[] = [];
  strokeIndexes.forEach((secondStrokeIndex, second) => {
    strokeIndexes.slice(0, second).forEach((firstStrokeIndex, first) => {
      const currentDistance = getDistance(first, first) + getDistance(second, second);
      if (getDistance(first, second) + getDistance(second, first) >= currentDistance * MAX_DISTANCE_RATIO) return;
      const message = `strokes ${firstStrokeIndex + 1} and ${secondStrokeIndex + 1} are swapped in component ${component}`;
      swaps.push({ character, message });
    });
  });
  return swaps;
}

/**
 * Finds pairs of strokes whose order differs from that in most other glyphs with the same component.
 * Unlike the comparison of classes, this detects two 横 in the wrong order.
 */
export function findStrokeSwaps(glyphs: readonly Glyph[]): GlyphConflict[] {
  const groups = groupBy(glyphs.flatMap(listOccurrences), ({ component, sequence }) => component + sequence);
  return [...groups.values()]
    .filter((occurrences) => occurrences.length >= MIN_OCCURRENCE_COUNT)
    .flatMap((occurrences) => {
      const typicalLayout = getTypicalLayout(occurrences.map((occurrence) => occurrence.layout));
      return occurrences.flatMap((occurrence) => findSwapsInOccurrence(occurrence, typicalLayout));
    });
}
