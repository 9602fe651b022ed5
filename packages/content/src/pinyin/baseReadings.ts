import { memoize } from '../memoize';
import { parseMarkedText } from '../sources/markedText';
import { readWordGroups } from './wordGroups';
import { isFormOfReading } from './wordPronunciations';

const loadBaseReadings = memoize(() => readWordGroups('pinyin/baseReadings.yaml').map(parseMarkedText));

/** Returns the reading that baseReadings.yaml gives the neutral `syllable` of `character` in `word`, or `syllable`. */
export function restoreFullTone(word: string, character: string, syllable: string): string {
  const readings = loadBaseReadings()
    .filter(({ text }) => word.includes(text))
    .flatMap(({ text, overrides }) => overrides.get(text.indexOf(character)) ?? []);
  return readings.find((reading) => isFormOfReading(character, syllable, reading)) ?? syllable;
}
