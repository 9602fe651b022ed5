import type { StrokeName } from '@tiantian/core';

import { ContentError } from '../../ContentError';
import { memoize } from '../../memoize';
import { getSquaredDistance } from './geometry';
import type { Glyph } from './glyph';
import type { NameCandidates } from './nameCandidates';
import { extractFeatures } from './strokeFeatures';

/** Bounds the nearest-neighbour search: 口 alone occurs thousands of times. */
const MAX_SAMPLES_PER_NAME = 100;

/** The squared feature distance up to which two strokes count as the same shape. */
const MAX_SIMILAR_DISTANCE = 0.5;

type FeatureGetter = () => number[];

/** Strokes whose name is known, by context and then by name. */
type SampleIndex = Map<string, Map<StrokeName, FeatureGetter[]>>;

/** Lists each stroke's contexts, most specific first: its index in each component that contains it, then its class. */
function listContexts({ sequence, components }: Glyph): string[][] {
  const contexts = [...sequence].map((): string[] => []);
  for (const { component, position, strokeIndexes } of components) {
    if (strokeIndexes.length === 1) continue;
    strokeIndexes.forEach((strokeIndex, index) => contexts[strokeIndex]?.push(`${position}${component}${index}`));
  }
  return contexts.map((componentContexts, index) => [...componentContexts, sequence.charAt(index)]);
}

function createFeatureGetter({ strokes, medians }: Glyph, strokeIndex: number): FeatureGetter {
  return memoize(() => extractFeatures(strokes[strokeIndex] ?? '', medians[strokeIndex] ?? []));
}

function indexSamples(candidatesByGlyph: ReadonlyMap<Glyph, NameCandidates>): SampleIndex {
  const sampleIndex: SampleIndex = new Map();
  for (const [glyph, candidates] of candidatesByGlyph) {
    listContexts(glyph).forEach((contexts, strokeIndex) => {
      const [name, alternativeName] = candidates[strokeIndex] ?? [];
      if (name === undefined || alternativeName !== undefined) return;
      const sample = createFeatureGetter(glyph, strokeIndex);
      for (const context of contexts) {
        const samplesByName = sampleIndex.get(context) ?? new Map<StrokeName, FeatureGetter[]>();
        const samples = samplesByName.get(name) ?? [];
        if (samples.length < MAX_SAMPLES_PER_NAME) samples.push(sample);
        sampleIndex.set(context, samplesByName.set(name, samples));
      }
    });
  }
  return sampleIndex;
}

/** Returns the candidate with the nearest sample. Contexts are searched in order until a sample is similar. */
function selectName(
  candidates: readonly StrokeName[],
  contexts: readonly string[],
  getFeatures: FeatureGetter,
  sampleIndex: SampleIndex,
): StrokeName | undefined {
  if (candidates.length === 1) return candidates[0];
  let nearestName: StrokeName | undefined;
  let nearestDistance = Infinity;
  for (const context of contexts) {
    for (const name of candidates) {
      for (const getSampleFeatures of sampleIndex.get(context)?.get(name) ?? []) {
        const distance = getSquaredDistance(getFeatures(), getSampleFeatures());
        if (distance < nearestDistance) [nearestName, nearestDistance] = [name, distance];
      }
    }
    if (nearestDistance <= MAX_SIMILAR_DISTANCE) break;
  }
  return nearestName;
}

/**
 * Gives every stroke exactly one name. A stroke with several candidates takes the name of the most similar stroke
 * whose name is known, preferably the same stroke of the same component in another glyph.
 */
export function resolveNames(candidatesByGlyph: ReadonlyMap<Glyph, NameCandidates>): Map<Glyph, StrokeName[]> {
  const sampleIndex = indexSamples(candidatesByGlyph);
  const resolveGlyph = (glyph: Glyph, candidates: NameCandidates): StrokeName[] =>
    listContexts(glyph).map((contexts, index) => {
      const name = selectName(candidates[index] ?? [], contexts, createFeatureGetter(glyph, index), sampleIndex);
      if (name === undefined) throw new ContentError([`${glyph.character}: no sample names stroke ${index + 1}`]);
      return name;
    });
  return new Map([...candidatesByGlyph].map(([glyph, candidates]) => [glyph, resolveGlyph(glyph, candidates)]));
}
