import { addHeadwords, createList, findListNameError, renameList, type SavedList } from '@tiantian/core';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { STRINGS_BY_LOCALE, useStrings } from '../../locales/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { getListChangeMessage, useSavedLists } from '../../services/useSavedLists';
import { DialogActions } from '../dialogs/Dialog';
import { TextField } from '../TextField';

/** The default list's name follows the language, so its name in every language is reserved. */
const RESERVED_NAMES = Object.values(STRINGS_BY_LOCALE).map((strings) => strings.saved.defaultListName);

interface ListNameFormProps {
  /** The list to rename. Without it, the form creates a list. */
  list?: SavedList;
  initialName?: string;
  /** The first items of a created list. */
  headwords?: readonly string[];
  onSaved: (listId: string) => void;
  onCancel: () => void;
}

/** The body of a dialog that creates or renames a list. */
export function ListNameForm({
  list,
  initialName = list?.name ?? '',
  headwords = [],
  onSaved,
  onCancel,
}: ListNameFormProps): ReactElement {
  const strings = useStrings();
  const { device } = useServices();
  const { lists, tryChangeLists } = useSavedLists();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);

  function submitName(): void {
    const otherNames = lists.filter(({ id }) => id !== list?.id).map((other) => other.name);
    const nameError = findListNameError(name, [...RESERVED_NAMES, ...otherNames]);
    if (nameError) return setError(strings.saved.nameErrors[nameError]);

    const listId = list?.id ?? device.createUuid();
    const now = new Date();
    const changeError = tryChangeLists((current) =>
      list
        ? renameList(current, listId, name)
        : addHeadwords(createList(current, listId, name, now), listId, headwords, now),
    );
    if (changeError) return setError(getListChangeMessage(strings, changeError));
    onSaved(listId);
  }

  return (
    <>
      <TextField
        label={strings.saved.listName}
        placeholder={strings.saved.listNamePlaceholder}
        defaultValue={initialName}
        error={error}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      />
      <DialogActions
        onCancel={onCancel}
        confirm={{
          label: list ? strings.saved.save : strings.saved.create,
          icon: Check,
          variant: 'primary',
          onPress: submitName,
        }}
      />
    </>
  );
}
