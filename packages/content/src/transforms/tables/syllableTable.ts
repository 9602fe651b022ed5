import { groupBy, parseSyllable } from '@tiantian/core';

import { type ClipCatalog, findSyllableClip } from '../../audio/clipCatalog';
import { loadCharacterRanks } from '../../sources/frequency';
import { loadStandardLevels } from '../../sources/mojidata';
import type { Tables } from '../../writers/writeDatabase';
import type { ResolvedEntry } from '../entries';

const UNRANKED = Number.MAX_SAFE_INTEGER;

export function createSyllableTable(entries: ResolvedEntry[], clips: ClipCatalog): Tables {
  const samples = entries
    .flatMap(({ character, readings }) =>
      readings.map(({ pinyin }, order) => ({
        character,
        pinyin,
        order,
        level: loadStandardLevels().get(character) ?? UNRANKED,
        rank: loadCharacterRanks().get(character) ?? UNRANKED,
      })),
    )
    .sort((left, right) => left.level - right.level || left.order - right.order || left.rank - right.rank);
  const bestSamples = [...groupBy(samples, (sample) => sample.pinyin).values()].flatMap((group) => group.slice(0, 1));
  return {
    Syllable: bestSamples.map(({ character, pinyin }) => {
      const { plain, tone } = parseSyllable(pinyin);
      return {
        pinyinPlain: plain,
        tone,
        pinyin,
        audioFile: findSyllableClip(clips, pinyin),
        sampleChar: character,
        sampleLevel: loadStandardLevels().get(character) ?? null,
      };
    }),
  };
}
