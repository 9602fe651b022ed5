import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readClipCatalog } from '../audio/clipCatalog';
import { assertNoProblems } from '../ContentError';
import { readLexicon } from '../sources/lexicon';
import { resolveEntries } from '../transforms/entries';
import { createCharacterTables } from '../transforms/tables/characterTables';
import { createDictationTable } from '../transforms/tables/dictationTable';
import { createRadicalTables } from '../transforms/tables/radicalTables';
import { createReadingTables } from '../transforms/tables/readingTables';
import { createStrokeCountTable } from '../transforms/tables/strokeCountTable';
import { createSyllableTable } from '../transforms/tables/syllableTable';
import { createWordTables } from '../transforms/tables/wordTables';
import { collectVocabulary } from '../transforms/vocabulary';
import { findLexiconProblems } from '../validation/lexicon';
import { writeAssetModule } from './writeAssetModule';
import { type Tables, writeDatabase } from './writeDatabase';

function listReferencedClips({ Syllable = [], Word = [], DictationPhrases = [] }: Tables): string[] {
  const clipFiles = new Set([
    ...Syllable.map((row) => row.audioFile).filter((audioFile) => typeof audioFile === 'string'),
    ...Word.flatMap((row) => JSON.parse(String(row.audioFiles)) as string[]),
    ...DictationPhrases.flatMap((row) => (JSON.parse(String(row.phrases)) as string[][]).flat()),
  ]);
  return [...clipFiles].sort();
}

/** Writes dictionary.db and index.ts. `outputDirectory` must already hold the audio clips and the handwriting index. */
export function writeDictionary(outputDirectory: string): void {
  const lexicon = readLexicon();
  assertNoProblems(findLexiconProblems(lexicon));

  const entries = resolveEntries(lexicon);
  const vocabulary = collectVocabulary(lexicon);
  const clips = readClipCatalog(path.join(outputDirectory, 'audio'));
  const tables = {
    Metadata: [{ key: 'handwritingIndex', value: readFileSync(path.join(outputDirectory, 'handwriting.bin')) }],
    ...createCharacterTables(entries),
    ...createDictationTable(entries, vocabulary, clips),
    ...createRadicalTables(),
    ...createReadingTables(entries, vocabulary, clips),
    ...createStrokeCountTable(entries),
    ...createSyllableTable(entries, clips),
    ...createWordTables(vocabulary, clips),
  };
  const contentVersion = writeDatabase(path.join(outputDirectory, 'dictionary.db'), tables);
  writeAssetModule(path.join(outputDirectory, 'index.ts'), contentVersion, listReferencedClips(tables));
}
