import { z } from 'zod';

import { memoize } from '../memoize';
import { readDataFile } from '../sources/dataFile';

const contextRuleSchema = z.strictObject({
  /** One syllable per character, separated by spaces. */
  reading: z.string(),
  /** Matches the end of the text before the word. */
  before: z
    .string()
    .default('')
    .transform((source) => new RegExp(`(?:${source})$`, 'u')),
  /** Matches the start of the text after the word. */
  after: z
    .string()
    .default('')
    .transform((source) => new RegExp(`^(?:${source})`, 'u')),
  example: z.string(),
});

/** Returns the rules for each word or character, in order of precedence. */
export const loadContextRules = memoize(() =>
  readDataFile('pinyin/contextRules.yaml', z.record(z.string(), z.array(contextRuleSchema))),
);

/** Returns the reading of the first rule for `word` that matches the text `before` and `after` it. */
export function findContextReading(word: string, before: string, after: string): string | undefined {
  return loadContextRules()[word]?.find((rule) => rule.after.test(after) && rule.before.test(before))?.reading;
}
