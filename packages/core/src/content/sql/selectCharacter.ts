import type { Character, CharacterRadical, Etymology, Formation, PinyinText, Reading, StandardForm } from '../entities';
import type { SqlDatabase } from './SqlDatabase';

interface CharacterRow extends Omit<Character, 'radicals' | 'readings' | 'etymology' | 'standardForms'> {
  formation: Formation | null;
  components: string;
  etymology: string | null;
  etymologyPinyin: string;
}

async function selectReadings(database: SqlDatabase, charId: number): Promise<Reading[]> {
  const [readings, definitions, compounds] = await Promise.all([
    database.getAllAsync<Omit<Reading, 'definitions'>>(
      'SELECT id, pinyin, pinyinPlain, audioFile FROM Reading WHERE charId = ? ORDER BY "order"',
      [charId],
    ),
    database.getAllAsync<PinyinText & { id: number; readingId: number }>(
      `SELECT Definition.id, readingId, text, Definition.pinyin
       FROM Reading JOIN Definition ON readingId = Reading.id
       WHERE charId = ? ORDER BY Definition."order"`,
      [charId],
    ),
    database.getAllAsync<PinyinText & { definitionId: number }>(
      `SELECT definitionId, word AS text, pinyin FROM Compound
       WHERE charId = ? AND definitionId IS NOT NULL ORDER BY "order"`,
      [charId],
    ),
  ]);
  const listCompounds = (definitionId: number): PinyinText[] =>
    compounds.filter((row) => row.definitionId === definitionId).map(({ text, pinyin }) => ({ text, pinyin }));
  return readings.map((reading) => ({
    ...reading,
    definitions: definitions
      .filter((definition) => definition.readingId === reading.id)
      .map(({ id, text, pinyin }) => ({ text, pinyin, compounds: listCompounds(id) })),
  }));
}

export async function selectCharacter(database: SqlDatabase, charId: number): Promise<Character | null> {
  const [[row], readings, radicals, standardForms] = await Promise.all([
    database.getAllAsync<CharacterRow>(
      `SELECT id, char, level, strokeCount, strokeSequence, structure, formation, components, etymology, etymologyPinyin
       FROM Character WHERE id = ?`,
      [charId],
    ),
    selectReadings(database, charId),
    database.getAllAsync<CharacterRadical>(
      'SELECT radicalId, form, name, extraStrokes FROM RadicalIndex WHERE charId = ? ORDER BY "order"',
      [charId],
    ),
    database.getAllAsync<StandardForm>(
      'SELECT standardId AS id, char(standardId) AS char, kind FROM StandardForm WHERE charId = ? ORDER BY "order"',
      [charId],
    ),
  ]);
  if (!row) return null;
  const { formation, components, etymology: text, etymologyPinyin: pinyin, ...attributes } = row;
  const etymology =
    text === null ? null : { text, pinyin, formation, components: JSON.parse(components) as Etymology['components'] };
  return { ...attributes, radicals, readings, etymology, standardForms };
}
