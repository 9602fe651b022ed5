import { groupBy, listHanCharacters } from '@tiantian/core';

import { listSourcePronunciations } from '../pinyin/wordPronunciations';
import { loadWordCounts } from '../sources/frequency';
import type { CharacterEntry, Lexicon, WordEntry } from '../sources/lexicon';
import { loadStandardLevels } from '../sources/mojidata';
import { listCharacters } from '../transforms/characterSet';
import { findCharacterEntryProblems } from './characterEntry';
import { findFontCoverageProblems } from './fontCoverage';
import { findWordEntryProblems } from './wordEntry';

function getEntryKey(entry: CharacterEntry | WordEntry): string {
  return 'character' in entry ? entry.character : [entry.word.text, ...entry.word.overrides.values()].join(' ');
}

function prefixMessages(entry: CharacterEntry | WordEntry, messages: string[]): string[] {
  return messages.map((message) => `${entry.fileName}: ${getEntryKey(entry)}: ${message}`);
}

/** Returns the faults that fail the build, each prefixed with its file and entry. */
export function findLexiconProblems({ characters, words }: Lexicon): string[] {
  const knownCharacters = new Set(listCharacters());
  return [
    ...characters.flatMap((entry) =>
      prefixMessages(
        entry,
        knownCharacters.has(entry.character) ? findCharacterEntryProblems(entry) : ['not in the character set'],
      ),
    ),
    ...words.flatMap((entry) => prefixMessages(entry, findWordEntryProblems(entry))),
    ...findFontCoverageProblems({ characters, words }),
    ...[...groupBy([...characters, ...words], getEntryKey).values()].flatMap(([original, ...duplicates]) =>
      duplicates.flatMap((entry) => prefixMessages(entry, [`duplicates the entry in ${original?.fileName}`])),
    ),
  ];
}

function isKnownWord(word: string): boolean {
  return loadWordCounts().has(word) || listSourcePronunciations(word).length > 0;
}

/** Returns what is valid but needs review: words that no source knows, and hard characters in level-1 definitions. */
export function findLexiconWarnings({ characters, words }: Lexicon): string[] {
  const levels = loadStandardLevels();
  const characterWarnings = characters.flatMap((entry) => {
    const senses = entry.readings.flatMap((reading) => reading.senses);
    const unknownWords = senses
      .flatMap((sense) => sense.words.map((word) => word.text))
      .filter((word) => !isKnownWord(word));
    const hardCharacters = senses
      .flatMap((sense) => listHanCharacters(sense.text.text))
      .filter((character) => levels.get(entry.character) === 1 && levels.get(character) !== 1);
    return prefixMessages(entry, [
      ...(unknownWords.length > 0 ? [`unknown words: ${unknownWords.join(' ')}`] : []),
      ...(hardCharacters.length > 0 ? [`characters above level 1: ${hardCharacters.join(' ')}`] : []),
    ]);
  });
  const unknownEntries = words.filter((entry) => !isKnownWord(entry.word.text));
  return [...characterWarnings, ...unknownEntries.flatMap((entry) => prefixMessages(entry, ['unknown word']))];
}
