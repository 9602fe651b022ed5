import { hasHeadword, toggleHeadword } from '@tiantian/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '../../locales/LocaleContext';
import { getListChangeMessage, getListName, type ListChangeError, useSavedLists } from '../../services/useSavedLists';
import { TILE_GAP } from '../../theme/metrics';
import { ActionButton, TextButton } from '../buttons';
import { Checkbox } from '../Checkbox';
import { Dialog } from '../dialogs/Dialog';
import { ErrorMessage } from '../ErrorMessage';
import { ListNameForm } from './ListNameForm';

/** Lets the user choose which lists contain `headword`, or create a list for it. */
export function ListPickerDialog({ headword, onClose }: { headword: string; onClose: () => void }): ReactElement {
  const strings = useStrings();
  const { lists, tryChangeLists } = useSavedLists();
  const [isCreatingList, setIsCreatingList] = useState(false);
  const [error, setError] = useState<ListChangeError | null>(null);

  if (isCreatingList) {
    const closeForm = (): void => setIsCreatingList(false);
    return (
      <Dialog title={strings.saved.newList} onClose={closeForm}>
        <ListNameForm headwords={[headword]} onSaved={closeForm} onCancel={closeForm} />
      </Dialog>
    );
  }
  return (
    <Dialog title={strings.saved.addToList} onClose={onClose} closesOnBackdrop>
      {error && <ErrorMessage message={getListChangeMessage(strings, error)} />}
      <View style={styles.options}>
        {lists.map((list) => (
          <Checkbox
            key={list.id}
            label={getListName(strings, list)}
            isChecked={hasHeadword(list, headword)}
            onToggle={() =>
              setError(tryChangeLists((current) => toggleHeadword(current, list.id, headword, new Date())))
            }
          />
        ))}
        <TextButton label={strings.saved.newList} icon={Plus} onPress={() => setIsCreatingList(true)} />
      </View>
      <ActionButton label={strings.common.done} icon={Check} variant="primary" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ options: { gap: TILE_GAP } });
