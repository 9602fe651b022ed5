import { type Polyline, toPolyline } from './polyline';

/** Parses points in the notation of SVG's `points` attribute, such as "0,0 10,5". For tests. */
export function parsePolyline(text: string): Polyline {
  return toPolyline(text.split(' ').map((point) => point.split(',').map(Number)));
}
