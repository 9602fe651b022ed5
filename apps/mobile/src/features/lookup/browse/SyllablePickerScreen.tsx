import { FlashList } from '@shopify/flash-list';
import { getIndexLetter, getInitial, groupBy, type TonedSyllable } from '@tiantian/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainButton } from '../../../components/buttons';
import { GlyphTile, useGlyphTileColumns } from '../../../components/GlyphTile';
import { MascotPrompt } from '../../../components/mascot/MascotPrompt';
import { StackScreen, useBottomPadding } from '../../../components/Screen';
import { WrappingRow } from '../../../components/Section';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { type RootScreenProps, useRootNavigation } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import { useContent } from '../../../services/useContentQuery';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../../theme/metrics';

function SyllableGroup({ pinyinPlain, variants }: { pinyinPlain: string; variants: TonedSyllable[] }): ReactElement {
  const navigation = useRootNavigation();
  const { tileWidth } = useGlyphTileColumns();
  // A tone that only rare characters have is reached through the list's toggle.
  const standardVariants = variants.filter(({ sampleLevel }) => sampleLevel !== null);
  const visibleVariants = standardVariants.length > 0 ? standardVariants : variants;
  return (
    <View style={styles.group}>
      <PlainButton
        aria-label={pinyinPlain}
        onPress={() => navigation.navigate('SyllableCharacters', { pinyinPlain })}
        style={styles.heading}
      >
        <ThemedText variant="pinyinLarge" color="pinyinMode">
          {pinyinPlain}
        </ThemedText>
        <ThemedIcon icon={ChevronRight} color="pinyinMode" />
      </PlainButton>
      <WrappingRow>
        {visibleVariants.map(({ pinyin, tone, sampleChar, sampleLevel }) => (
          <GlyphTile
            key={tone}
            glyph={sampleChar}
            pinyin={pinyin}
            width={tileWidth}
            emphasis={sampleLevel === 1 ? 'normal' : 'muted'}
            onPress={() => navigation.navigate('SyllableCharacters', { pinyinPlain, tone })}
          />
        ))}
      </WrappingRow>
    </View>
  );
}

export function SyllablePickerScreen({ route }: RootScreenProps<'SyllablePicker'>): ReactElement {
  const { grouping, groupKey } = route.params;
  const { browse } = useStrings();
  const paddingBottom = useBottomPadding();
  const getGroupKey = grouping === 'initial' ? getInitial : getIndexLetter;
  const syllables = useContent().syllables.filter(({ pinyinPlain }) => getGroupKey(pinyinPlain) === groupKey);
  return (
    <StackScreen title={<ThemedText variant="pinyinBold">{groupKey}</ThemedText>}>
      <FlashList
        data={[...groupBy(syllables, ({ pinyinPlain }) => pinyinPlain)]}
        renderItem={({ item: [pinyinPlain, variants] }) => (
          <SyllableGroup pinyinPlain={pinyinPlain} variants={variants} />
        )}
        ListHeaderComponent={<MascotPrompt message={browse.syllablePrompt} />}
        ListHeaderComponentStyle={styles.group}
        contentContainerStyle={{ paddingBottom }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 4, minHeight: MIN_TOUCH_SIZE },
});
