import { getCharId, groupBy } from '@tiantian/core';

import { loadStandardLevels } from '../../sources/mojidata';
import type { Tables } from '../../writers/writeDatabase';
import { loadRadicalIndex } from '../radicals/radicalIndex';
import { loadRadicals } from '../radicals/radicalTable';

export function createRadicalTables(): Tables {
  const indexRows = [...loadRadicalIndex()].flatMap(([character, assignments]) =>
    assignments.map(({ radicalId, form, name, extraStrokes }, order) => ({
      charId: getCharId(character),
      order,
      radicalId,
      form,
      name,
      extraStrokes,
    })),
  );
  const indexRowsByForm = groupBy(indexRows, (row) => `${row.radicalId} ${row.form}`);

  return {
    Radical: loadRadicals().flatMap(({ id, forms }) =>
      forms.slice(0, 1).map(({ form, strokeCount, name }) => ({
        id,
        form,
        variants: JSON.stringify(forms.slice(1).map((variant) => variant.form)),
        strokeCount,
        name,
      })),
    ),
    // The picker offers only forms that lead to a character.
    RadicalForm: loadRadicals().flatMap(({ id: radicalId, forms }) =>
      forms.flatMap(({ form, name, strokeCount }) => {
        const rows = indexRowsByForm.get(`${radicalId} ${form}`);
        if (!rows) return [];
        const standardRows = rows.filter((row) => loadStandardLevels().has(String.fromCodePoint(row.charId)));
        return { radicalId, form, name, strokeCount, standardCharacterCount: standardRows.length };
      }),
    ),
    RadicalIndex: indexRows,
  };
}
