import { type Formation, getCharId } from '@tiantian/core';

import { getRequired } from '../../getRequired';
import { getTextPinyin } from '../../pinyin/textPinyin';
import { loadCharacterRanks } from '../../sources/frequency';
import { loadStandardLevels } from '../../sources/mojidata';
import type { Row, Tables } from '../../writers/writeDatabase';
import { getFirstReading, listFormRelations, type ResolvedEntry, type ResolvedEtymology } from '../entries';
import { loadRadicalIndex } from '../radicals/radicalIndex';
import { loadSimilarCharacters } from '../similarCharacters';
import { compactOutline } from '../strokes/compactOutline';
import { loadStrokeGraphics } from '../strokes/strokeGraphics';
import { loadStrokeSequences } from '../strokes/strokeSequences';
import { loadStructures } from '../structure/structures';

const FORMATION_BY_NAME: Record<ResolvedEtymology['formation'], Formation | null> = {
  象形: 'pictograph',
  指事: 'indicative',
  会意: 'associative',
  形声: 'phonoSemantic',
  未详: null,
};

function createEtymologyColumns(entry: ResolvedEntry, characters: Set<string>): Row {
  const { character, etymology } = entry;
  if (!etymology) return { formation: null, components: null, etymology: null, etymologyPinyin: null };
  const headword = [{ character, pinyin: getFirstReading(entry) }];
  return {
    formation: FORMATION_BY_NAME[etymology.formation],
    components: JSON.stringify(etymology.components.map((char) => ({ char, hasEntry: characters.has(char) }))),
    etymology: etymology.sentences.map((sentence) => sentence.text).join(''),
    etymologyPinyin: etymology.sentences.map((sentence) => getTextPinyin(sentence, headword)).join(' '),
  };
}

function createCharacterRows(entries: ResolvedEntry[]): Row[] {
  const characters = new Set(entries.map((entry) => entry.character));
  return entries.map((entry) => {
    const { character } = entry;
    const strokeSequence = getRequired(loadStrokeSequences(), character);
    const [radical] = getRequired(loadRadicalIndex(), character);
    if (!radical) throw new Error(`Character ${character} has no radical`);
    return {
      id: getCharId(character),
      char: character,
      level: loadStandardLevels().get(character) ?? null,
      pinyin: getFirstReading(entry),
      strokeCount: strokeSequence.length,
      strokeSequence,
      radicalId: radical.radicalId,
      radicalForm: radical.form,
      extraStrokes: radical.extraStrokes,
      structure: getRequired(loadStructures(), character),
      frequencyRank: loadCharacterRanks().get(character) ?? null,
      ...createEtymologyColumns(entry, characters),
    };
  });
}

export function createCharacterTables(entries: ResolvedEntry[]): Tables {
  return {
    Character: createCharacterRows(entries),
    StandardForm: entries.map(listFormRelations).flatMap((relations) =>
      relations.map(({ form, standard, kind }, order) => ({
        charId: getCharId(form),
        order,
        standardId: getCharId(standard),
        kind,
      })),
    ),
    SimilarCharacter: [...loadSimilarCharacters()].flatMap(([character, similarCharacters]) =>
      similarCharacters.map((similar, order) => ({
        charId: getCharId(character),
        order,
        similarId: getCharId(similar),
      })),
    ),
    StrokeData: [...loadStrokeGraphics()].map(([character, { strokes, medians, strokeTypes }]) => ({
      charId: getCharId(character),
      strokes: JSON.stringify(strokes.map(compactOutline)),
      medians: JSON.stringify(medians),
      strokeTypes: JSON.stringify(strokeTypes),
    })),
  };
}
