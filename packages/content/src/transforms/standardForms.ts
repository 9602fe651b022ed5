import { groupBy } from '@tiantian/core';

import { memoize } from '../memoize';
import { loadStandardLevels, queryMojidata } from '../sources/mojidata';
import { listCharacters } from './characterSet';

export interface FormRelation {
  form: string;
  standard: string;
  kind: 'traditional' | 'variant';
}

/** Returns, for each non-standard character that has any, the standard characters that replace it. */
export const loadFormRelations = memoize((): Map<string, FormRelation[]> => {
  const levels = loadStandardLevels();
  const characters = new Set(listCharacters());
  const isApplicable = ({ form, standard }: FormRelation): boolean =>
    characters.has(form) && !levels.has(form) && levels.has(standard);
  const queryRelations = (sql: string): Map<string, FormRelation[]> =>
    groupBy(queryMojidata<FormRelation>(sql).filter(isApplicable), (relation) => relation.form);

  // Unihan maps 戠 to 只, which replaces it only as a component (識 to 识).
  const unihanRelations = queryRelations(`
    SELECT UCS AS form, value AS standard, 'traditional' AS kind
    FROM unihan_variant WHERE property = 'kSimplifiedVariant' AND UCS <> '戠' ORDER BY 1, 2`);
  const officialRelations = queryRelations(`
    SELECT 异体字 AS form, 规范字 AS standard, MIN(IIF(异体字 = 繁体字, 'traditional', 'variant')) AS kind
    FROM tghb_variants GROUP BY 1, 2 ORDER BY kind, 序号`);
  return new Map([...unihanRelations, ...officialRelations]);
});
