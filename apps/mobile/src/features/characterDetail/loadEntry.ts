import type { Character, CharacterSummary, Compound, StrokeData } from '@tiantian/core';

import type { Content } from '../../services/createContentStore';

/** Everything that a character's page shows. */
export interface Entry {
  character: Character;
  strokeData: StrokeData | null;
  compounds: Compound[];
  similarCharacters: CharacterSummary[];
  homophones: CharacterSummary[];
}

export async function loadEntry({ repo }: Pick<Content, 'repo'>, charId: number): Promise<Entry | null> {
  const [character, strokeData, compounds, similarCharacters, homophones] = await Promise.all([
    repo.getCharacter(charId),
    repo.getStrokes(charId),
    repo.listCompounds(charId),
    repo.listSimilarCharacters(charId),
    repo.listHomophones(charId),
  ]);
  return character && { character, strokeData, compounds, similarCharacters, homophones };
}
