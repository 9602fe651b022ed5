import { expect, it } from '@jest/globals';
import { createSqlContentRepo, getCharId } from '@tiantian/core';

import { realContentRepo, realDatabase } from '../realContent';

const CHAR_ID = getCharId('好');
const ARGUMENTS_BY_METHOD = {
  searchPinyin: ['yi', 1, 200],
  bySyllable: ['yi'],
  byRadical: [{ radicalId: 30, form: '艹' }],
  byStrokeCount: [12],
  getCharacter: [CHAR_ID],
  getStrokes: [CHAR_ID],
  getOutlines: [[CHAR_ID]],
  getDictationItems: [[CHAR_ID]],
  getSummaries: [[CHAR_ID]],
  getMaxStrokeCount: [],
  listRadicals: [],
  listSyllables: [],
  listSimilarCharacters: [CHAR_ID],
  listHomophones: [CHAR_ID],
  listCompounds: [CHAR_ID],
  getWords: [['好人']],
  listWordCharacters: ['好人'],
  searchWordsByKey: ['haor', 'prefix'],
  searchWordsByPattern: ['?好', 50],
  getHandwritingIndex: [],
};
/** The bound JSON array, and the two lists that return their whole table in index order. */
const ALLOWED_SCAN_PATTERN = /^SCAN (requested VIRTUAL TABLE|Syllable$|RadicalForm USING INDEX)/;

it.each(Object.keys(realContentRepo))('%s reads tables only through an index', async (method) => {
  const planSteps = [];
  const explainingRepo = createSqlContentRepo({
    async getAllAsync(sql, parameters) {
      planSteps.push(...(await realDatabase.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return realDatabase.getAllAsync(sql, parameters);
    },
  });
  await explainingRepo[method](...ARGUMENTS_BY_METHOD[method]);

  const scans = planSteps.map(({ detail }) => detail).filter((detail) => /^SCAN|AUTOMATIC/.test(detail));
  expect(scans.filter((detail) => !ALLOWED_SCAN_PATTERN.test(detail))).toEqual([]);
});
