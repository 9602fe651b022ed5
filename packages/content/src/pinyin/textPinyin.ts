import { joinSyllables } from '@tiantian/core';

import type { MarkedText } from '../sources/markedText';
import { applyToneChanges } from './toneChanges';
import { type FiledReading, guessSyllables } from './wordPinyin';

/** Returns the pinyin of a sentence. `headword` gives the readings of the entry that the sentence belongs to. */
export function getTextPinyin({ text, overrides }: MarkedText, headword: readonly FiledReading[]): string {
  const syllables = (text.match(/\p{Script=Han}+/gu) ?? []).flatMap((run) => {
    const filed = headword.find(({ character }) => character === run);
    return filed ? [filed.pinyin] : applyToneChanges([...run], guessSyllables([...run]));
  });
  return joinSyllables(syllables.map((syllable, index) => overrides.get(index) ?? syllable));
}
