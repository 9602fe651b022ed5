import { type CharacterSummary, getCharId, isSingleCharacter, toWordSummary, type WordSummary } from '@tiantian/core';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlainButton } from '../../components/buttons';
import { CharacterRow, WordRow } from '../../components/entryRows';
import { RowSeparator } from '../../components/GroupedList';
import { ThemedIcon } from '../../components/ThemedIcon';
import { ThemedText } from '../../components/ThemedText';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { createThemedStyles } from '../../theme/ThemeContext';

type Summary = CharacterSummary | WordSummary;

interface SavedItemRowProps {
  headword: string;
  onRemove: () => void;
}

/** Used while the row loads. Also keeps a headword that a content update dropped visible and removable. */
function createPlaceholderSummary(headword: string, isLoading: boolean): Summary {
  if (!isSingleCharacter(headword)) return { word: headword, pinyin: '', meaning: ' ' };
  // An empty array leaves the grid blank, and null draws the character in the font.
  const outlines = isLoading ? [] : null;
  return {
    id: getCharId(headword),
    char: headword,
    level: null,
    pinyin: '',
    hintWord: null,
    firstSense: ' ',
    outlines,
  };
}

async function loadSummary({ repo }: Content, headword: string): Promise<Summary | undefined> {
  if (isSingleCharacter(headword)) return (await repo.getSummaries([getCharId(headword)]))[0];
  return (await repo.getWords([headword])).map(toWordSummary)[0];
}

function EntryRow({ headword, onRemove, isOpen }: SavedItemRowProps & { isOpen: boolean }): ReactElement {
  const { saved } = useStrings();
  const query = useContentQuery(loadSummary, headword);
  const loadedSummary = query.status === 'ready' ? query.data : undefined;
  const summary = loadedSummary ?? createPlaceholderSummary(headword, query.status === 'loading');
  const rowProps = {
    disabled: isOpen,
    accessibilityActions: [{ name: 'remove', label: saved.remove }],
    onAccessibilityAction: onRemove,
  };
  return 'char' in summary ? (
    <CharacterRow summary={summary} {...rowProps} />
  ) : (
    <WordRow summary={summary} {...rowProps} />
  );
}

/** A row that slides left to reveal Remove. Screen readers get Remove as a custom action. */
export function SavedItemRow({ headword, onRemove }: SavedItemRowProps): ReactElement {
  const styles = useStyles();
  const { saved } = useStrings();
  // A tap on an open row closes it instead of opening the entry.
  const [isOpen, setIsOpen] = useState(false);

  function renderRemoveButton(): ReactElement {
    return (
      <PlainButton aria-label={`${saved.remove} ${headword}`} onPress={onRemove} style={styles.removeButton}>
        <ThemedIcon icon={Trash} color="onPrimary" size={20} />
        <ThemedText variant="detail" color="onPrimary" isCompact>
          {saved.remove}
        </ThemedText>
      </PlainButton>
    );
  }

  return (
    <>
      <Swipeable
        renderRightActions={renderRemoveButton}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
      >
        <EntryRow headword={headword} onRemove={onRemove} isOpen={isOpen} />
      </Swipeable>
      <RowSeparator />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  removeButton: { alignItems: 'center', backgroundColor: colors.danger, gap: 2, justifyContent: 'center', width: 88 },
}));
