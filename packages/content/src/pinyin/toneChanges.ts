import { parseSyllable } from '@tiantian/core';

/** One character of a text and its syllable. */
export interface Annotation {
  character: string;
  /** Empty for punctuation. */
  syllable: string;
  /** Position of the character within its word. */
  position: 'single' | 'initial' | 'medial' | 'final';
}

/** Text before an 一 that is an ordinal or a digit. */
const NUMBER_PREFIX_PATTERN = /(零|星期|分之|数目|数字)$/;
/** Text after an 一 that is an ordinal or a digit, or that is itself a noun. */
const NUMBER_SUFFIX_PATTERN = /^([一二三四五六七八九十的和]|月(?![月又])|年级|等奖|号|到[二三四五六七八九十两])/;
/** These prefixes make 一 a number even where segmentation joins it to the next character: 第 + 一次. */
const ORDINAL_PREFIX_PATTERN = /[第十]$/;
/** Text after an 一 that contrasts with another number: 数一数二, 举一反三. */
const CONTRASTED_NUMBER_PATTERN = /^(数二|无二|不二|反三|儆百|漏万|当十|知十)/;
/** 看一看, but not 一步一步. */
const REPEATED_VERB_PATTERN = /(?<!一)(\p{Script=Han})一\1$/u;
/** 好不好, but not 一动不动 or 好得不得了. */
const QUESTION_PATTERN = /(?<!一)(?!得)(\p{Script=Han})不\1$/u;
/** A verb, 不 or 得, and a result: the middle syllable is neutral (来不及, 看得见). */
const POTENTIAL_COMPLEMENT_PATTERN =
  /^[^不得只绝决毫从永并而尚][不得][及起住了见动开着来去到出下上清完得惯通透掉过懂]$/u;
/** The longest context that the patterns above read on either side. */
const CONTEXT_LENGTH = 2;

function joinCharacters(annotations: readonly Annotation[], start: number, end: number): string {
  return annotations
    .slice(Math.max(start, 0), end)
    .map(({ character }) => character)
    .join('');
}

function getChangedSyllable(annotation: Annotation, index: number, annotations: readonly Annotation[]): string {
  const { character, syllable, position } = annotation;
  if (character !== '一' && character !== '不') return syllable;

  const nextSyllable = annotations[index + 1]?.syllable ?? '';
  const precedesFourthTone = parseSyllable(nextSyllable).tone === 4;
  const before = joinCharacters(annotations, index - CONTEXT_LENGTH, index);
  const after = joinCharacters(annotations, index + 1, index + 1 + CONTEXT_LENGTH);
  const throughNextCharacter = joinCharacters(annotations, index - CONTEXT_LENGTH, index + 2);

  if (position === 'medial') return syllable;
  if (character === '不') {
    if (QUESTION_PATTERN.test(throughNextCharacter)) return 'bu';
    if (position === 'initial') return syllable;
    return precedesFourthTone ? 'bú' : 'bù';
  }
  if (position === 'final' || nextSyllable === '' || ORDINAL_PREFIX_PATTERN.test(before)) return 'yī';
  if (CONTRASTED_NUMBER_PATTERN.test(after)) return 'yī';
  if (REPEATED_VERB_PATTERN.test(throughNextCharacter)) return 'yi';
  if (position === 'initial') return syllable;
  if (NUMBER_PREFIX_PATTERN.test(before) || NUMBER_SUFFIX_PATTERN.test(after)) return 'yī';
  return precedesFourthTone ? 'yí' : 'yì';
}

/**
 * Returns the syllables of `annotations` with the tones of 一 and 不 that textbooks print. Inside a word, they keep the
 * tone that the word gives them.
 */
export function applyToneChanges(annotations: readonly Annotation[]): string[] {
  return annotations.map(getChangedSyllable);
}

/** Returns the `syllables` of `word`, with a neutral middle syllable if the word is a potential complement. */
export function applyComplementTone(word: string, syllables: readonly string[]): string[] {
  const neutralSyllable = word[1] === '不' ? 'bu' : 'de';
  const isComplement = POTENTIAL_COMPLEMENT_PATTERN.test(word);
  return syllables.map((syllable, index) => (isComplement && index === 1 ? neutralSyllable : syllable));
}
