import type { CharacterEntry, Lexicon, LexiconEtymology, LexiconReading } from '../sources/lexicon';
import { type MarkedText, parseMarkedText } from '../sources/markedText';
import { loadStandardLevels } from '../sources/mojidata';
import { listCharacters } from './characterSet';
import { getDefaultReadings } from './readings';
import { type FormRelation, loadFormRelations } from './standardForms';

const VARIANT_GLOSS_PATTERN = /^同“(.)”/u;

export interface ResolvedEtymology extends Omit<LexiconEtymology, 'text'> {
  sentences: MarkedText[];
}

/** What a character's page shows, whether written for it or inherited from its standard form. */
export interface ResolvedEntry {
  character: string;
  readings: LexiconReading[];
  etymology: ResolvedEtymology | null;
}

export function getFirstReading({ character, readings: [reading] }: ResolvedEntry): string {
  if (!reading) throw new Error(`Character ${character} has no reading`);
  return reading.pinyin;
}

/** The first example word identifies a reading in result rows and in dictation. */
export function getHintWord({ senses }: LexiconReading): MarkedText | undefined {
  return senses.flatMap((sense) => sense.words)[0];
}

/** Returns the relations of the variant tables, or else the one that a gloss such as "同“磊”，…" states. */
export function listFormRelations({ character: form, readings }: ResolvedEntry): FormRelation[] {
  const levels = loadStandardLevels();
  const standard = VARIANT_GLOSS_PATTERN.exec(readings[0]?.senses[0]?.text.text ?? '')?.[1];
  const isGlossedVariant = standard !== undefined && levels.has(standard) && !levels.has(form);
  return loadFormRelations().get(form) ?? (isGlossedVariant ? [{ form, standard, kind: 'variant' }] : []);
}

function resolveEtymology(etymology: LexiconEtymology | null): ResolvedEtymology | null {
  if (!etymology) return null;
  const { formation, components, text } = etymology;
  const [semantic, phonetic] = components;
  return {
    formation,
    components,
    sentences: [text ?? parseMarkedText(`“${semantic}”表示意思，“${phonetic}”提示读音。`)],
  };
}

/** A traditional form has every reading of its standard character; a variant often stands for only some. */
function inheritReadings({ form, kind }: FormRelation, standardEntry: CharacterEntry): LexiconReading[] {
  const sharedReadings = standardEntry.readings.filter(({ pinyin }) => getDefaultReadings(form).includes(pinyin));
  const readings = kind === 'variant' && sharedReadings.length > 0 ? sharedReadings : standardEntry.readings;
  // The example words are spelled with the standard character, so they stay on its page.
  return readings.map(({ pinyin, senses }) => ({ pinyin, senses: senses.map(({ text }) => ({ text, words: [] })) }));
}

/** The etymology of a simplified character describes its traditional form, but not its variants. */
function inheritEtymology(
  { form, standard, kind }: FormRelation,
  standardEntry: CharacterEntry,
): ResolvedEtymology | null {
  const etymology = resolveEtymology(standardEntry.etymology);
  if (kind === 'variant' || !etymology) return null;
  const introduction = parseMarkedText(`“${form}”是“${standard}”的繁体字。`);
  return { formation: etymology.formation, components: [], sentences: [introduction, ...etymology.sentences] };
}

/** Returns an entry for every character. One that neither the lexicon nor a standard form explains has no senses. */
export function resolveEntries(lexicon: Lexicon): ResolvedEntry[] {
  const entryByCharacter = new Map(lexicon.characters.map((entry) => [entry.character, entry]));
  return listCharacters().map((character) => {
    const entry = entryByCharacter.get(character);
    if (entry) return { character, readings: entry.readings, etymology: resolveEtymology(entry.etymology) };

    const relation = loadFormRelations().get(character)?.[0];
    const standardEntry = relation && entryByCharacter.get(relation.standard);
    if (standardEntry) {
      return {
        character,
        readings: inheritReadings(relation, standardEntry),
        etymology: inheritEtymology(relation, standardEntry),
      };
    }
    return {
      character,
      readings: getDefaultReadings(character).map((pinyin) => ({ pinyin, senses: [] })),
      etymology: null,
    };
  });
}
