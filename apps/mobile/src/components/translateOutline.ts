/** Moves one of `StrokeData.strokes` to the right. Only its first point is absolute, so the others follow. */
export function translateOutline(outline: string, offsetX: number): string {
  return outline.replace(/-?[\d.]+/, (startX) => String(Number(startX) + offsetX));
}
