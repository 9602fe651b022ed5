import type { CharacterLabel } from '@tiantian/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { TextButton } from '../../../components/buttons';
import { CharacterTile } from '../../../components/GlyphTile';
import { useStrings } from '../../../locales/LocaleContext';

export function renderCharacterTile(character: CharacterLabel, width: number, columnIndex: number): ReactElement {
  return <CharacterTile key={columnIndex} character={character} width={width} />;
}

/**
 * Filters `characters` to the standard ones, and returns the toggle that adds traditional and rare ones.
 * A list without a standard character has the toggle on; a list without a rare one has no toggle.
 */
export function useRareCharacterFilter<Item extends CharacterLabel>(
  characters: Item[],
): { visibleCharacters: Item[]; toggle: ReactNode } {
  const { browse } = useStrings();
  const [isRequested, setIsRequested] = useState(false);
  const standardCharacters = useMemo(() => characters.filter(({ level }) => level !== null), [characters]);
  const isForced = standardCharacters.length === 0;
  const includesRare = isRequested || isForced;
  return {
    visibleCharacters: includesRare ? characters : standardCharacters,
    toggle: standardCharacters.length < characters.length && (
      <TextButton
        role="switch"
        aria-checked={includesRare}
        label={browse.rareCharacters}
        icon={includesRare ? Check : Plus}
        color={isForced ? 'foregroundMuted' : 'primary'}
        disabled={isForced}
        onPress={() => setIsRequested(!isRequested)}
      />
    ),
  };
}
