import {
  addHeadwords,
  getHeadword,
  MAX_MESSAGE_LENGTH,
  type PinyinText,
  type RecognizedMessage,
  recognizeMessage,
} from '@tiantian/core';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { Checkbox } from '../../components/Checkbox';
import { QueryResult } from '../../components/ContentBoundary';
import { LeaveGuard } from '../../components/dialogs/LeaveGuard';
import { KeyboardAwareBody, StackScreen, useBottomPadding } from '../../components/Screen';
import { WrappingRow } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { ThemedText } from '../../components/ThemedText';
import type { RootScreenProps } from '../../components/useRootNavigation';
import { useStrings } from '../../locales/LocaleContext';
import type { Content } from '../../services/createContentStore';
import { useContentQuery } from '../../services/useContentQuery';
import { useSavedLists } from '../../services/useSavedLists';
import { SCREEN_PADDING } from '../../theme/metrics';

interface ChoicesProps {
  title: string;
  entries: PinyinText[];
  selectedHeadwords: string[];
  onChange: (headword: string, isSelected: boolean) => void;
}

function Choices({ title, entries, selectedHeadwords, onChange }: ChoicesProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <ThemedText variant="label">{title}</ThemedText>
      <WrappingRow>
        {entries.map(({ text, pinyin }) => {
          const isSelected = selectedHeadwords.includes(text);
          return (
            <Checkbox key={text} label={text} isChecked={isSelected} onToggle={() => onChange(text, !isSelected)}>
              <View style={styles.choice}>
                <ThemedText variant="pinyinSmall" color="foregroundMuted">
                  {pinyin}
                </ThemedText>
                <ThemedText variant="kaiti">{text}</ThemedText>
              </View>
            </Checkbox>
          );
        })}
      </WrappingRow>
    </>
  );
}

function Note({ texts, format }: { texts: string[]; format: (joinedTexts: string) => string }): ReactNode {
  if (texts.length === 0) return null;
  return (
    <ThemedText variant="detail" color="foregroundMuted">
      {format(texts.join('、'))}
    </ThemedText>
  );
}

function loadRecognition({ repo }: Content, message: string): Promise<RecognizedMessage> {
  return recognizeMessage(repo, message);
}

export function ListImportScreen({ route, navigation }: RootScreenProps<'ListImport'>): ReactElement {
  const { listId } = route.params;
  const { listImport } = useStrings();
  const paddingBottom = useBottomPadding();
  const { lists, changeLists } = useSavedLists();
  const [existingHeadwords] = useState(() => new Set(lists.find(({ id }) => id === listId)?.items.map(getHeadword)));
  const [message, setMessage] = useState('');
  const [userChoices, setUserChoices] = useState(new Map<string, boolean>());
  const [isSaved, setIsSaved] = useState(false);
  const isTooLong = message.length > MAX_MESSAGE_LENGTH;
  const query = useContentQuery(loadRecognition, isTooLong ? '' : message);

  const isNew = ({ text }: PinyinText): boolean => !existingHeadwords.has(text);
  const entries = query.status === 'ready' ? query.data.entries.filter(isNew) : [];
  const suggestions = query.status === 'ready' ? query.data.suggestions.filter(isNew) : [];
  const selectedHeadwords = [
    ...entries.filter(({ text }) => userChoices.get(text) ?? true),
    ...suggestions.filter(({ text }) => userChoices.get(text) ?? false),
  ].map(({ text }) => text);

  function changeChoice(headword: string, isSelected: boolean): void {
    setUserChoices((current) => new Map(current).set(headword, isSelected));
  }

  // Leaving waits for the render that turns the leave guard off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <StackScreen title={listImport.title}>
      <KeyboardAwareBody>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.body}
        >
          <TextField
            label={listImport.label}
            placeholder={listImport.placeholder}
            error={isTooLong ? listImport.tooLong(MAX_MESSAGE_LENGTH) : null}
            multiline
            autoFocus
            onChangeText={setMessage}
            style={styles.input}
          />
          <QueryResult query={query}>
            {(recognition) => (
              <>
                <Choices
                  title={listImport.preview}
                  entries={entries}
                  selectedHeadwords={selectedHeadwords}
                  onChange={changeChoice}
                />
                <Note
                  texts={recognition.entries.filter((entry) => !isNew(entry)).map(({ text }) => text)}
                  format={listImport.alreadyInList}
                />
                <Note texts={recognition.unknownFragments} format={listImport.unrecognized} />
                <Choices
                  title={listImport.suggestions}
                  entries={suggestions}
                  selectedHeadwords={selectedHeadwords}
                  onChange={changeChoice}
                />
              </>
            )}
          </QueryResult>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom }]}>
          <ActionButton
            label={listImport.submit(selectedHeadwords.length)}
            icon={Check}
            variant="primary"
            disabled={selectedHeadwords.length === 0}
            onPress={() =>
              setIsSaved(changeLists((current) => addHeadwords(current, listId, selectedHeadwords, new Date())))
            }
          />
        </View>
      </KeyboardAwareBody>
      <LeaveGuard
        isActive={message.trim() !== '' && !isSaved}
        title={listImport.discardTitle}
        message={listImport.discardMessage}
        confirmLabel={listImport.discard}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, padding: SCREEN_PADDING },
  input: { height: 124, textAlignVertical: 'top' },
  choice: { alignItems: 'center', flexShrink: 1 },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
});
