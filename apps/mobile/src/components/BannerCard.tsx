import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../theme/palettes';
import { useTheme } from '../theme/ThemeContext';
import { OutlinedCard, PressableCard } from './OutlinedCard';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { TianzigeCharacter } from './TianzigeCharacter';

interface BannerCardProps {
  char: string;
  title: string;
  hint: string;
  background: ColorToken;
  onPress?: () => void;
}

/** A tinted card with a character in a Tianzige beside two lines of text. */
export function BannerCard({ char, title, hint, background, onPress }: BannerCardProps): ReactElement {
  const style = [styles.card, { backgroundColor: useTheme().colors[background] }];
  const content = (
    <>
      <TianzigeCharacter char={char} size={60} />
      <View style={styles.texts}>
        <ThemedText variant="heading" isCompact>
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="foregroundMuted" isCompact>
          {hint}
        </ThemedText>
      </View>
    </>
  );
  if (!onPress) return <OutlinedCard style={style}>{content}</OutlinedCard>;
  return (
    <PressableCard aria-label={title} onPress={onPress} style={style}>
      {content}
      <ThemedIcon icon={ChevronRight} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 14, padding: 12 },
  texts: { flex: 1 },
});
