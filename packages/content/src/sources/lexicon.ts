import { z } from 'zod';

import { listDataFiles, readDataFile } from './dataFile';
import { type MarkedText, parseMarkedText } from './markedText';

export const FORMATION_NAMES = ['象形', '指事', '会意', '形声', '未详'] as const;

export interface LexiconSense {
  text: MarkedText;
  words: MarkedText[];
}

export interface LexiconReading {
  pinyin: string;
  senses: LexiconSense[];
}

export interface LexiconEtymology {
  formation: (typeof FORMATION_NAMES)[number];
  /** For 形声, the semantic component comes first and the phonetic component last. */
  components: string[];
  text: MarkedText | null;
}

export interface CharacterEntry {
  fileName: string;
  character: string;
  readings: LexiconReading[];
  etymology: LexiconEtymology | null;
}

export interface WordEntry {
  fileName: string;
  word: MarkedText;
  isIdiom: boolean;
  meaning: MarkedText | null;
  example: MarkedText | null;
  synonyms: MarkedText[];
  antonyms: MarkedText[];
}

export interface Lexicon {
  characters: CharacterEntry[];
  words: WordEntry[];
}

const WORD_FILE_PATTERN = /^lexicon\/(words|idioms)\//;

const textSchema = z.string().transform(parseMarkedText);
const optionalTextSchema = textSchema.nullable().default(null);
const listSchema = z
  .string()
  .nullable()
  .default(null)
  .transform((list) => list?.split(/ +/) ?? []);
const wordListSchema = listSchema.transform((words) => words.map(parseMarkedText));

/** Lets a record that has only its first field be written without brackets. */
function wrapScalar(value: unknown): unknown {
  return Array.isArray(value) ? value : [value];
}

const senseSchema = z
  .preprocess(wrapScalar, z.tuple([textSchema, wordListSchema]))
  .transform(([text, words]): LexiconSense => ({ text, words }));

const etymologySchema = z
  .tuple([z.enum(FORMATION_NAMES), listSchema, optionalTextSchema])
  .transform(([formation, components, text]): LexiconEtymology => ({ formation, components, text }));

export const characterFileSchema = z.record(
  z.string(),
  z
    .object({ etymology: etymologySchema.optional() })
    .catchall(z.array(senseSchema).min(1))
    .transform(({ etymology, ...readings }) => ({
      etymology: etymology ?? null,
      readings: Object.entries(readings).map(([pinyin, senses]) => ({ pinyin: pinyin.normalize('NFC'), senses })),
    })),
);

export const wordFileSchema = z.record(
  z.string(),
  z
    .preprocess(wrapScalar, z.tuple([optionalTextSchema, optionalTextSchema, wordListSchema, wordListSchema]))
    .transform(([meaning, example, synonyms, antonyms]) => ({ meaning, example, synonyms, antonyms })),
);

function readCharacterFile(fileName: string): CharacterEntry[] {
  const entries = Object.entries(readDataFile(fileName, characterFileSchema));
  return entries.map(([character, entry]) => ({ fileName, character, ...entry }));
}

function readWordFile(fileName: string): WordEntry[] {
  const isIdiom = fileName.startsWith('lexicon/idioms/');
  const entries = Object.entries(readDataFile(fileName, wordFileSchema));
  return entries.map(([word, entry]) => ({ fileName, word: parseMarkedText(word), isIdiom, ...entry }));
}

/** Reads `fileNames`, by default the whole lexicon. docs/lexicon.md describes the format. */
export function readLexicon(fileNames: readonly string[] = listDataFiles('lexicon')): Lexicon {
  return {
    characters: fileNames.filter((fileName) => !WORD_FILE_PATTERN.test(fileName)).flatMap(readCharacterFile),
    words: fileNames.filter((fileName) => WORD_FILE_PATTERN.test(fileName)).flatMap(readWordFile),
  };
}
