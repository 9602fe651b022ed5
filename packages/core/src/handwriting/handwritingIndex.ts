import { EMBEDDING_SIZE, type Projection } from './embedding';
import { FEATURE_COUNT } from './features';
import { DESCRIPTOR_SIZE, readDescriptor, type StrokeDescriptor } from './strokeDescriptor';

/** One character as the content pipeline computes it. Encoding rounds all but `codePoint` to signed bytes. */
export interface HandwritingTemplate {
  codePoint: number;
  /** 0 for the characters most likely to be looked up, up to 100 for the least likely. */
  rarity: number;
  embedding: readonly number[];
  /** The `encodeStroke` results of all strokes, concatenated. */
  strokeCoefficients: readonly number[];
}

/** The templates as parallel arrays. */
export interface HandwritingIndex {
  projection: Projection;
  codePoints: Uint32Array;
  /** Each template's start in `strokeCoefficients`, followed by the end of the last. */
  strokeOffsets: Uint32Array;
  rarities: Int8Array;
  embeddings: Int8Array;
  strokeCoefficients: Int8Array;
}

interface TypedArrayConstructor<View> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): View;
  BYTES_PER_ELEMENT: number;
}

const MAX_INT8 = 127;

function quantizeValues(values: readonly number[]): Int8Array {
  return new Int8Array(values.map((value) => Math.min(Math.max(Math.round(value), -MAX_INT8), MAX_INT8)));
}

/** Writes the template count and the fields of HandwritingIndex in order. 32-bit sections come first, for alignment. */
export function encodeHandwritingIndex(projection: Projection, templates: readonly HandwritingTemplate[]): Uint8Array {
  let strokeOffset = 0;
  const sections = [
    Uint32Array.of(templates.length),
    projection.weights,
    projection.biases,
    Uint32Array.from(templates, (template) => template.codePoint),
    Uint32Array.from([0, ...templates.map((template) => (strokeOffset += template.strokeCoefficients.length))]),
    quantizeValues(templates.map((template) => template.rarity)),
    quantizeValues(templates.flatMap((template) => template.embedding)),
    quantizeValues(templates.flatMap((template) => template.strokeCoefficients)),
  ];
  const bytes = new Uint8Array(sections.reduce((byteCount, section) => byteCount + section.byteLength, 0));
  let byteOffset = 0;
  for (const section of sections) {
    bytes.set(new Uint8Array(section.buffer, section.byteOffset, section.byteLength), byteOffset);
    byteOffset += section.byteLength;
  }
  return bytes;
}

/** Throws a RangeError if `bytes` is truncated. */
export function decodeHandwritingIndex(bytes: Uint8Array): HandwritingIndex {
  // The copy starts at byte offset 0, which the 32-bit views need.
  const { buffer } = new Uint8Array(bytes);
  let byteOffset = 0;
  function readSection<View>(ViewType: TypedArrayConstructor<View>, length: number): View {
    const section = new ViewType(buffer, byteOffset, length);
    byteOffset += length * ViewType.BYTES_PER_ELEMENT;
    return section;
  }
  const templateCount = readSection(Uint32Array, 1)[0] ?? 0;
  const weights = readSection(Float32Array, EMBEDDING_SIZE * FEATURE_COUNT);
  const biases = readSection(Float32Array, EMBEDDING_SIZE);
  const codePoints = readSection(Uint32Array, templateCount);
  const strokeOffsets = readSection(Uint32Array, templateCount + 1);
  const rarities = readSection(Int8Array, templateCount);
  const embeddings = readSection(Int8Array, templateCount * EMBEDDING_SIZE);
  const strokeCoefficients = readSection(Int8Array, strokeOffsets[templateCount] ?? 0);
  return { projection: { weights, biases }, codePoints, strokeOffsets, rarities, embeddings, strokeCoefficients };
}

export function readTemplateStrokes(index: HandwritingIndex, templateIndex: number): StrokeDescriptor[] {
  const endOffset = index.strokeOffsets[templateIndex + 1] ?? 0;
  const descriptors: StrokeDescriptor[] = [];
  for (let offset = index.strokeOffsets[templateIndex] ?? 0; offset < endOffset; offset += DESCRIPTOR_SIZE) {
    descriptors.push(readDescriptor(index.strokeCoefficients, offset));
  }
  return descriptors;
}
