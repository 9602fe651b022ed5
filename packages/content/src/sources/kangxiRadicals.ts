import { memoize } from '../memoize';
import { loadUnihanProperty, queryMojidata } from './mojidata';

/** Returns the Kangxi radicals that Unihan assigns to each character, in their unabbreviated form: 河 gives 水. */
export const loadKangxiRadicals = memoize((): Map<string, string[]> => {
  const rows = queryMojidata<{ index: number; form: string }>(
    'SELECT radical_number AS "index", radical_CJKUI AS form FROM radicals WHERE radical_simplified = 0',
  );
  const formsByIndex = new Map(rows.map((row) => [row.index, row.form]));
  // A value such as "167'.10 72.3" lists pairs of radical index and residual stroke count.
  const parseRadicals = (value: string): string[] =>
    value.split(' ').flatMap((pair) => formsByIndex.get(Number.parseInt(pair, 10)) ?? []);
  return new Map([...loadUnihanProperty('kRSUnicode')].map(([character, value]) => [character, parseRadicals(value)]));
});
