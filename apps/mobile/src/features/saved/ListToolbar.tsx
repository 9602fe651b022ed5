import { deleteList, getHeadword, type SavedList } from '@tiantian/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Headphones from 'lucide-react-native/icons/headphones';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton, IconButton, TextButton } from '../../components/buttons';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Dialog } from '../../components/dialogs/Dialog';
import { ListNameForm } from '../../components/saving/ListNameForm';
import { useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { useSavedLists } from '../../services/useSavedLists';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function ListToolbar({ list }: { list: SavedList }): ReactElement {
  const styles = useStyles();
  const { saved, dictation, listImport } = useStrings();
  const navigation = useRootNavigation();
  const { changeLists } = useSavedLists();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <View style={styles.toolbar}>
      <View style={styles.mainActions}>
        {list.items.length > 0 && (
          <ActionButton
            variant="primary"
            style={styles.dictation}
            label={dictation.title}
            icon={Headphones}
            onPress={() => navigation.navigate('Dictation', { headwords: list.items.map(getHeadword) })}
          />
        )}
        <TextButton
          label={listImport.open}
          icon={ClipboardPaste}
          onPress={() => navigation.navigate('ListImport', { listId: list.id })}
        />
      </View>
      {!list.isDefault && (
        <>
          <IconButton
            label={saved.renameList}
            icon={Pencil}
            color="foregroundMuted"
            onPress={() => setOpenDialog('rename')}
          />
          <IconButton
            label={saved.deleteList}
            icon={Trash}
            color="foregroundMuted"
            onPress={() => setOpenDialog('delete')}
          />
        </>
      )}
      {openDialog === 'rename' && (
        <Dialog title={saved.renameList} onClose={closeDialog}>
          <ListNameForm list={list} onSaved={closeDialog} onCancel={closeDialog} />
        </Dialog>
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={saved.deleteTitle(list.name)}
          message={saved.deleteMessage(list.items.length)}
          confirmLabel={saved.delete}
          confirmIcon={Trash}
          onConfirm={() => changeLists((lists) => deleteList(lists, list.id))}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 4,
    paddingVertical: 10,
  },
  dictation: { minHeight: MIN_TOUCH_SIZE },
  mainActions: { columnGap: 14, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
}));
