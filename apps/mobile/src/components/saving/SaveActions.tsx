import { getDefaultList, hasHeadword, toggleHeadword } from '@tiantian/core';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';

import { useStrings } from '../../locales/LocaleContext';
import { useSavedLists } from '../../services/useSavedLists';
import { IconButton } from '../buttons';
import { ListPickerDialog } from './ListPickerDialog';

/** The header buttons that add a character or word to a list and star it. */
export function SaveActions({ headword }: { headword: string }): ReactElement {
  const { saved } = useStrings();
  const { lists, changeLists } = useSavedLists();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const defaultList = getDefaultList(lists);
  const isStarred = hasHeadword(defaultList, headword);
  return (
    <>
      <IconButton label={saved.addToList} icon={ListPlus} onPress={() => setIsPickerOpen(true)} />
      <IconButton
        role="switch"
        aria-checked={isStarred}
        label={saved.star}
        icon={Star}
        color={isStarred ? 'starOutline' : 'foreground'}
        fill={isStarred ? 'starFill' : undefined}
        onPress={() => changeLists((current) => toggleHeadword(current, defaultList.id, headword, new Date()))}
      />
      {isPickerOpen && <ListPickerDialog headword={headword} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
