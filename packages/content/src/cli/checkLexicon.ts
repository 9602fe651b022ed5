// Validates the lexicon files named in the arguments (relative to data/lexicon), or all of them.
import { assertNoProblems } from '../ContentError';
import { readLexicon } from '../sources/lexicon';
import { findLexiconProblems, findLexiconWarnings } from '../validation/lexicon';
import { runCommand } from './runCommand';

await runCommand(() => {
  const fileNames = process.argv.slice(2).map((fileName) => `lexicon/${fileName}`);
  const lexicon = fileNames.length > 0 ? readLexicon(fileNames) : readLexicon();
  for (const warning of findLexiconWarnings(lexicon)) console.warn(`review: ${warning}`);
  assertNoProblems(findLexiconProblems(lexicon));
  console.log(`${lexicon.characters.length} characters and ${lexicon.words.length} words are valid`);
});
