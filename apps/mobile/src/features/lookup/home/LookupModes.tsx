import { STROKE_GLYPHS } from '@tiantian/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BannerCard } from '../../../components/BannerCard';
import { PressableCard } from '../../../components/OutlinedCard';
import { ThemedText } from '../../../components/ThemedText';
import { useRootNavigation } from '../../../components/useRootNavigation';
import { useStrings } from '../../../locales/LocaleContext';
import { CORNER_RADIUS, OUTLINE_WIDTH, SCREEN_PADDING } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/ThemeContext';

const MODES = [
  { name: 'pinyin', route: 'InitialPicker', glyph: 'ā', variant: 'pinyinLarge', color: 'pinyinMode' },
  { name: 'radical', route: 'RadicalPicker', glyph: '木', variant: 'kaitiLarge', color: 'radicalMode' },
  {
    name: 'strokeCount',
    route: 'StrokeCountPicker',
    glyph: STROKE_GLYPHS.撇,
    variant: 'kaitiLarge',
    color: 'strokeMode',
  },
] as const;

export const LookupModes = memo(function LookupModes(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { home, handwriting } = useStrings();
  const navigation = useRootNavigation();
  return (
    <View style={styles.container}>
      <View style={styles.modes}>
        {MODES.map(({ name, route, glyph, variant, color }) => (
          <PressableCard
            key={name}
            aria-label={home.modes[name].title}
            onPress={() => navigation.navigate(route)}
            style={styles.mode}
          >
            <View style={[styles.illustration, { backgroundColor: colors[`${color}Container`] }]}>
              <ThemedText variant={variant} color={color} allowFontScaling={false} style={styles.glyph}>
                {glyph}
              </ThemedText>
            </View>
            <View style={styles.texts}>
              <ThemedText variant="label" isCompact isCentered>
                {home.modes[name].title}
              </ThemedText>
              <ThemedText variant="caption" color="foregroundMuted" isCompact isCentered>
                {home.modes[name].hint}
              </ThemedText>
            </View>
          </PressableCard>
        ))}
      </View>
      <BannerCard
        char="大"
        title={handwriting.title}
        hint={home.handwritingHint}
        background="primaryContainer"
        onPress={() => navigation.navigate('Handwriting')}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  modes: { flexDirection: 'row', gap: 10 },
  mode: { flex: 1 },
  illustration: {
    alignItems: 'center',
    borderBottomColor: colors.border,
    borderBottomWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS - OUTLINE_WIDTH,
    borderTopRightRadius: CORNER_RADIUS - OUTLINE_WIDTH,
    height: 94,
    justifyContent: 'center',
  },
  glyph: { fontSize: 50, lineHeight: 72 },
  texts: { gap: 2, paddingHorizontal: 4, paddingVertical: 12 },
}));
