import { type DictationAction, listMissedItems, type ReviewState } from '@tiantian/core';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { Dialog } from '../../components/dialogs/Dialog';
import { CompletionCard } from '../../components/mascot/CompletionCard';
import { ListNameForm } from '../../components/saving/ListNameForm';
import { ScrollBody } from '../../components/Screen';
import { WrappingRow } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { useRootNavigation } from '../../components/useRootNavigation';
import { WordChip } from '../../components/WordChip';
import { useStrings } from '../../locales/LocaleContext';
import { useUserState } from '../../services/ServicesContext';

export function ResultView({
  state,
  dispatch,
}: {
  state: ReviewState;
  dispatch: (action: DictationAction) => void;
}): ReactElement {
  const { dictation, common, saved } = useStrings();
  const navigation = useRootNavigation();
  const [isNamingList, setIsNamingList] = useState(false);
  const [savedListId, setSavedListId] = useState<string | null>(null);
  const savedList = useUserState(({ savedLists }) => savedLists.find(({ id }) => id === savedListId));
  const missedItems = listMissedItems(state);
  const hasMisses = missedItems.length > 0;
  const closeDialog = (): void => setIsNamingList(false);

  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <CompletionCard
        title={hasMisses ? dictation.finished : dictation.allCorrect}
        message={dictation.score(state.items.length - missedItems.length, state.items.length)}
      >
        {hasMisses && (
          <>
            <ThemedText variant="label" color="danger">
              {dictation.missedHeading}
            </ThemedText>
            <WrappingRow>
              {missedItems.map(({ headword, pinyin }) => (
                <WordChip key={headword} text={headword} pinyin={pinyin} />
              ))}
            </WrappingRow>
            <ActionButton
              label={dictation.retryMissed}
              icon={RotateCcw}
              variant="primary"
              onPress={() => dispatch({ type: 'retryMissed' })}
            />
            {savedList ? (
              <ThemedText color="success" isCentered>
                {dictation.savedAs(savedList.name)}
              </ThemedText>
            ) : (
              <ActionButton label={dictation.saveMissed} icon={ListPlus} onPress={() => setIsNamingList(true)} />
            )}
          </>
        )}
      </CompletionCard>
      <ActionButton
        label={common.done}
        icon={Check}
        variant={hasMisses ? 'secondary' : 'primary'}
        onPress={() => navigation.goBack()}
      />
      {isNamingList && !savedList && (
        <Dialog title={saved.newList} onClose={closeDialog}>
          <ListNameForm
            initialName={dictation.missedListName}
            headwords={missedItems.map(({ headword }) => headword)}
            onSaved={setSavedListId}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ body: { gap: 16, justifyContent: 'center' } });
