import { listFontCharacters } from '../font/fontCharacters';
import type { Lexicon } from '../sources/lexicon';

/** Finds lexicon text that the bundled font cannot display. */
export function findFontCoverageProblems(lexicon: Lexicon): string[] {
  const fontCharacters = listFontCharacters();
  const entries = [
    ...lexicon.characters.map(({ fileName, character, readings, etymology }) => ({
      location: `${fileName}: ${character}`,
      texts: [
        ...readings
          .flatMap(({ senses }) => senses.flatMap(({ text, words }) => [text, ...words]))
          .map(({ text }) => text),
        ...(etymology?.components ?? []),
        etymology?.text?.text,
      ],
    })),
    ...lexicon.words.map(({ fileName, word, meaning, example, synonyms, antonyms }) => ({
      location: `${fileName}: ${word.text}`,
      texts: [word, meaning, example, ...synonyms, ...antonyms].map((markedText) => markedText?.text),
    })),
  ];
  return entries.flatMap(({ location, texts }) =>
    [...new Set(texts.join(''))]
      .filter((character) => !fontCharacters.has(character))
      .map((character) => `${location}: the font has no glyph for "${character}"`),
  );
}
