import type { StrokeOutlines } from '../../sources/strokeOutlines';
import { type ComponentStrokes, locateComponents } from './componentStrokes';

/** A character's outlines together with the standard sequence and the components that they must agree with. */
export interface Glyph extends StrokeOutlines {
  character: string;
  sequence: string;
  components: ComponentStrokes[];
}

export interface GlyphConflict {
  character: string;
  message: string;
}

export function createGlyph(character: string, sequence: string, outlines: StrokeOutlines): Glyph {
  return { character, sequence, components: locateComponents(character, sequence), ...outlines };
}
