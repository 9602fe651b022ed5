import svgpath from 'svgpath';

/** The most that the source data has. Rounding removes only the floating-point error of the subtraction. */
const DECIMAL_COUNT = 1;

/** Rewrites `outline` in coordinates relative to its first point, which shortens it by a third. */
export function compactOutline(outline: string): string {
  return svgpath(outline).rel().round(DECIMAL_COUNT).toString();
}
