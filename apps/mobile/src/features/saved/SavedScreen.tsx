import { useFocusEffect } from '@react-navigation/native';
import { getDefaultList, type SavedList } from '@tiantian/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';

import { TextButton } from '../../components/buttons';
import { ChipBar } from '../../components/ChipBar';
import { ContentBoundary } from '../../components/ContentBoundary';
import { Dialog } from '../../components/dialogs/Dialog';
import { ListNameForm } from '../../components/saving/ListNameForm';
import { Screen, TabHeader } from '../../components/Screen';
import { FailureView, StatusView } from '../../components/StatusView';
import { useRootNavigation } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import { useServices, useUserState } from '../../services/ServicesContext';
import { getListName } from '../../services/useSavedLists';
import { ListToolbar } from './ListToolbar';
import { SavedItemList } from './SavedItemList';

function EmptyList({ list }: { list: SavedList }): ReactElement {
  const { saved, listImport } = useStrings();
  const navigation = useRootNavigation();
  if (list.isDefault) {
    const openLookup = (): void => navigation.navigate('Tabs', { screen: 'Lookup' });
    return (
      <StatusView
        pose="empty"
        title={saved.empty}
        action={{ label: saved.goToLookup, icon: Search, onPress: openLookup }}
      />
    );
  }
  const openImport = (): void => navigation.navigate('ListImport', { listId: list.id });
  return (
    <StatusView
      pose="empty"
      title={saved.emptyList}
      hint={saved.emptyListHint}
      action={{ label: listImport.title, icon: ClipboardPaste, onPress: openImport }}
    />
  );
}

function ReadFailure(): ReactElement {
  const { tabs, failures } = useStrings();
  const { userStore, toastStore } = useServices();
  // The toast of the same failure would cover the Retry button.
  useFocusEffect(toastStore.dismiss);
  return (
    <Screen>
      <TabHeader title={tabs.saved} />
      <FailureView title={failures.savedTitle} hint={failures.savedHint} onRetry={() => void userStore.synchronize()} />
    </Screen>
  );
}

export function SavedScreen(): ReactElement {
  const strings = useStrings();
  const lists = useUserState((state) => state.savedLists);
  const isUnread = useUserState((state) => state.unreadSections.includes('savedLists'));
  const [selectedListId, setSelectedListId] = useState<string | null>(null);
  const [isCreatingList, setIsCreatingList] = useState(false);

  const findList = (listId: string | null): SavedList => lists.find(({ id }) => id === listId) ?? getDefaultList(lists);
  const getChipText = (listId: string): string =>
    `${getListName(strings, findList(listId))} · ${findList(listId).items.length}`;
  const closeDialog = (): void => setIsCreatingList(false);
  const list = findList(selectedListId);
  const hasItems = list.items.length > 0;

  if (isUnread) return <ReadFailure />;
  return (
    <Screen>
      <TabHeader title={strings.tabs.saved}>
        <TextButton label={strings.saved.newList} icon={Plus} onPress={() => setIsCreatingList(true)} />
      </TabHeader>
      {(hasItems || lists.length > 1) && (
        <ChipBar
          values={lists.map(({ id }) => id)}
          selectedValue={list.id}
          getText={getChipText}
          getLabel={getChipText}
          onSelect={setSelectedListId}
        />
      )}
      <ContentBoundary>
        {(hasItems || !list.isDefault) && <ListToolbar list={list} />}
        {hasItems ? <SavedItemList key={list.id} list={list} /> : <EmptyList list={list} />}
      </ContentBoundary>
      {isCreatingList && (
        <Dialog title={strings.saved.newList} onClose={closeDialog}>
          <ListNameForm
            onCancel={closeDialog}
            onSaved={(listId) => {
              setSelectedListId(listId);
              closeDialog();
            }}
          />
        </Dialog>
      )}
    </Screen>
  );
}
