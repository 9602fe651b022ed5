import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { IconButton, TextButton } from '../../../components/buttons';
import { OutlinedCard } from '../../../components/OutlinedCard';
import { ThemedInput } from '../../../components/TextField';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { useStrings } from '../../../locales/LocaleContext';
import { SCREEN_PADDING } from '../../../theme/metrics';

interface SearchFieldProps {
  inputRef: Ref<TextInput>;
  initialText: string;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
  onCancel: () => void;
}

export const SearchField = memo(function SearchField({
  inputRef,
  initialText,
  hasText,
  onChangeText,
  onClear,
  onCancel,
}: SearchFieldProps): ReactElement {
  const { search, common } = useStrings();
  return (
    <View style={styles.row}>
      <OutlinedCard style={styles.field}>
        <ThemedIcon icon={Search} />
        <ThemedInput
          ref={inputRef}
          role="searchbox"
          aria-label={search.label}
          placeholder={search.placeholder}
          defaultValue={initialText}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={onChangeText}
          style={styles.input}
        />
        {hasText && <IconButton label={search.clear} icon={CircleX} color="foregroundMuted" onPress={onClear} />}
      </OutlinedCard>
      {hasText && <TextButton label={common.cancel} onPress={onCancel} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 12,
  },
  field: { alignItems: 'center', flex: 1, flexDirection: 'row', paddingLeft: 12 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 10 },
});
