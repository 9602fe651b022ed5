import type { Character } from '../entities';
import type { SqlDatabase } from './SqlDatabase';

// A query costs three asynchronous calls into expo-sqlite, so one query assembles the whole Character as JSON.

const COMPOUNDS_SQL = `
  SELECT json_group_array(json_object('text', word, 'pinyin', pinyin) ORDER BY "order")
  FROM Compound WHERE charId = ?1 AND definitionId = Definition.id`;

const DEFINITIONS_SQL = `
  SELECT json_group_array(
    json_object('text', text, 'pinyin', pinyin, 'compounds', json((${COMPOUNDS_SQL}))) ORDER BY "order")
  FROM Definition WHERE readingId = Reading.id`;

const READINGS_SQL = `
  SELECT json_group_array(
    json_object('id', id, 'pinyin', pinyin, 'pinyinPlain', pinyinPlain, 'audioFile', audioFile,
      'definitions', json((${DEFINITIONS_SQL}))) ORDER BY "order")
  FROM Reading WHERE charId = ?1`;

const RADICALS_SQL = `
  SELECT json_group_array(
    json_object('radicalId', radicalId, 'form', form, 'name', name, 'extraStrokes', extraStrokes) ORDER BY "order")
  FROM RadicalIndex WHERE charId = ?1`;

const STANDARD_FORMS_SQL = `
  SELECT json_group_array(json_object('id', standardId, 'char', char(standardId), 'kind', kind) ORDER BY "order")
  FROM StandardForm WHERE charId = ?1`;

const CHARACTER_SQL = `
  SELECT json_object(
    'id', id, 'char', char, 'level', level, 'structure', structure,
    'strokeCount', strokeCount, 'strokeSequence', strokeSequence,
    'readings', json((${READINGS_SQL})),
    'radicals', json((${RADICALS_SQL})),
    'standardForms', json((${STANDARD_FORMS_SQL})),
    'etymology', CASE WHEN etymology IS NOT NULL THEN
      json_object('text', etymology, 'pinyin', etymologyPinyin, 'formation', formation, 'components', json(components))
    END
  ) AS character FROM Character WHERE id = ?1`;

export async function selectCharacter(database: SqlDatabase, charId: number): Promise<Character | null> {
  const [row] = await database.getAllAsync<{ character: string }>(CHARACTER_SQL, [charId]);
  return row ? (JSON.parse(row.character) as Character) : null;
}
