import { STROKE_GLYPHS, type StrokeName } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { useStrings } from '../../locales/LocaleContext';

interface StrokeCounterProps {
  strokeNumber: number;
  strokeCount: number;
  strokeName: StrokeName | undefined;
}

export function StrokeCounter({ strokeNumber, strokeCount, strokeName }: StrokeCounterProps): ReactElement {
  const { player } = useStrings();
  return (
    <View style={styles.row}>
      <ThemedText isCompact style={styles.counter}>
        {player.counterPrefix}
        <ThemedText variant="display" isCompact>{`${strokeNumber} / ${strokeCount}`}</ThemedText>
        {player.counterSuffix}
      </ThemedText>
      {strokeName && (
        <ThemedText aria-label={strokeName} variant="kaitiMedium" color="primary" allowFontScaling={false}>
          {`${STROKE_GLYPHS[strokeName]} ${strokeName}`}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', minHeight: 40 },
  counter: { lineHeight: 34 },
});
