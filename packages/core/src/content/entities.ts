import type { Tone } from '../pinyin/syllable';
import type { StrokeName } from './strokeNames';
import type { Structure } from './structure';

/** The level in 通用规范汉字表, or null for a traditional, variant or rare character. */
export type Level = 1 | 2 | 3 | null;

export type Formation = 'pictograph' | 'indicative' | 'associative' | 'phonoSemantic';

/** A character as a grid of a browse list shows it. */
export interface CharacterLabel {
  id: number;
  char: string;
  level: Level;
  pinyin: string;
}

/** One reading of a character as a result row shows it. */
export interface CharacterSummary extends CharacterLabel {
  hintWord: string | null;
  firstSense: string | null;
  /** `StrokeData.strokes`, or null where there is no stroke data. Absent unless the query preloaded it. */
  outlines?: string[] | null;
}

export interface RadicalMatch extends CharacterLabel {
  extraStrokes: number;
}

export interface StrokeCountMatch extends CharacterLabel {
  /** The classes of the first two strokes: "53". */
  firstStrokes: string;
}

/** Chinese text with one syllable for each Han character, as `alignPinyin` expects. */
export interface PinyinText {
  text: string;
  pinyin: string;
}

export interface Definition extends PinyinText {
  compounds: PinyinText[];
}

export interface Reading {
  id: number;
  pinyin: string;
  pinyinPlain: string;
  audioFile: string | null;
  definitions: Definition[];
}

/** One written form of a radical: 水 and 氵 share a `radicalId`, and the two 阝 do not. */
export interface RadicalKey {
  radicalId: number;
  form: string;
}

export interface RadicalForm extends RadicalKey {
  name: string;
  strokeCount: number;
  standardCharacterCount: number;
}

export interface CharacterRadical extends RadicalKey {
  /** The spoken name for the radical's position in this character. */
  name: string;
  extraStrokes: number;
}

export interface Etymology extends PinyinText {
  formation: Formation | null;
  components: { char: string; hasEntry: boolean }[];
}

/** The standard character that replaces a traditional or variant form. */
export interface StandardForm {
  id: number;
  char: string;
  kind: 'traditional' | 'variant';
}

export interface Character {
  id: number;
  char: string;
  level: Level;
  strokeCount: number;
  /** One stroke class (1 to 5) for each stroke: "531521". */
  strokeSequence: string;
  structure: Structure;
  /** The primary radical, then the alternatives. */
  radicals: CharacterRadical[];
  readings: Reading[];
  etymology: Etymology | null;
  standardForms: StandardForm[];
}

export interface StrokeData {
  charId: number;
  /** SVG outlines in which only the first point is absolute. Coordinates span x 0…1024 and y −124…900, y upward. */
  strokes: string[];
  medians: number[][][];
  strokeTypes: StrokeName[];
}

export interface TonedSyllable {
  pinyin: string;
  pinyinPlain: string;
  tone: Tone;
  audioFile: string | null;
  /** The most frequent character whose main reading this is. */
  sampleChar: string;
  sampleLevel: Level;
}

export interface WordSummary {
  word: string;
  pinyin: string;
  meaning: string | null;
}

/** A word filed under one reading of a character. */
export interface Compound extends WordSummary {
  readingPinyin: string;
  isIdiom: boolean;
}

/** One pronunciation of a word. */
export interface Word {
  word: string;
  pinyin: string;
  isIdiom: boolean;
  /** Clips in playback order. Empty if a syllable has no clip. */
  audioFiles: string[];
  meaning: PinyinText | null;
  example: PinyinText | null;
  synonyms: PinyinText[];
  antonyms: PinyinText[];
}

export interface DictationItem {
  headword: string;
  pinyin: string;
  /** Groups of clips, spoken with a short pause between groups. Empty if the item has no audio. */
  phrases: string[][];
}
