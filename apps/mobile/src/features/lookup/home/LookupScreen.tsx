import { useFocusEffect } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useRef, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { ContentBoundary } from '../../../components/ContentBoundary';
import { IdleMascot } from '../../../components/mascot/IdleMascot';
import { KeyboardAwareBody, Screen } from '../../../components/Screen';
import { ThemedText } from '../../../components/ThemedText';
import { useStrings } from '../../../locales/LocaleContext';
import { SCREEN_PADDING } from '../../../theme/metrics';
import { LookupModes } from './LookupModes';
import { RecentCharacters } from './RecentCharacters';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

function Greeting(): ReactElement {
  const strings = useStrings();
  return (
    <View style={styles.greeting}>
      <View style={styles.greetingTexts}>
        <ThemedText role="heading" variant="kaitiLarge" isCompact>
          {strings.appName}
        </ThemedText>
        <ThemedText variant="detail" color="foregroundMuted" isCompact>
          {strings.home.greeting}
        </ThemedText>
      </View>
      <IdleMascot />
    </View>
  );
}

/** Memoised, so that a keystroke does not render it. It stays mounted during a search, so that Cancel is instant. */
const BrowseBody = memo(function BrowseBody({ isHidden }: { isHidden: boolean }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={isHidden && styles.hidden}
      contentContainerStyle={styles.body}
    >
      <LookupModes />
      <RecentCharacters />
    </ScrollView>
  );
});

function LookupContent(): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  // The input is uncontrolled, so a completion replaces its text by mounting it again under a new key.
  const [field, setField] = useState({ key: 0, initialText: '' });
  const isSearching = input !== '';

  const completeInput = useCallback((syllable: string) => {
    setField(({ key }) => ({ key: key + 1, initialText: syllable }));
    setInput(syllable);
  }, []);
  const clearInput = useCallback(() => {
    inputRef.current?.clear();
    setField(({ key }) => ({ key, initialText: '' }));
    setInput('');
  }, []);
  const cancelSearch = useCallback(() => {
    inputRef.current?.blur();
    clearInput();
  }, [clearInput]);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        cancelSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, cancelSearch]),
  );

  return (
    <>
      {!isSearching && <Greeting />}
      <SearchField
        key={field.key}
        initialText={field.initialText}
        inputRef={inputRef}
        hasText={isSearching}
        onChangeText={setInput}
        onClear={clearInput}
        onCancel={cancelSearch}
      />
      {isSearching && <SearchResultList input={input} onComplete={completeInput} />}
      <BrowseBody isHidden={isSearching} />
    </>
  );
}

export function LookupScreen(): ReactElement {
  return (
    <Screen>
      <KeyboardAwareBody>
        <ContentBoundary>
          <LookupContent />
        </ContentBoundary>
      </KeyboardAwareBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 16 },
  greetingTexts: { flex: 1 },
  body: { gap: 8, paddingBottom: SCREEN_PADDING, paddingTop: 6 },
  hidden: { display: 'none' },
});
