// Prints a seeded random sample of entries for review. Arguments: seed, entry count, directories of data/lexicon.
import { createRandom, shuffleItems } from '@tiantian/core';
import { z } from 'zod';

import { listDataFiles, readDataFile } from '../sources/dataFile';

const [seed, entryCount, ...directoryNames] = z
  .tuple([z.coerce.number().int(), z.coerce.number().int().positive(), z.string()], z.string())
  .parse(process.argv.slice(2));

const lines = directoryNames
  .flatMap((directoryName) => listDataFiles(`lexicon/${directoryName}`))
  .flatMap((fileName) =>
    Object.entries(readDataFile(fileName, z.record(z.string(), z.unknown()))).map(
      ([headword, entry]) => `${fileName}\t${headword}\t${JSON.stringify(entry)}`,
    ),
  );
console.log(shuffleItems(lines, createRandom(seed)).slice(0, entryCount).join('\n'));
