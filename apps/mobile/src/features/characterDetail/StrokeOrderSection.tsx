import type { StrokeClass, StrokeData } from '@tiantian/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section, WrappingRow } from '../../components/Section';
import { StrokeClassGlyph } from '../../components/StrokeClassGlyph';
import { MIN_STROKE_STEP_SIZE, StrokeSteps } from '../../components/StrokeSteps';
import { ThemedText } from '../../components/ThemedText';
import { Tianzige } from '../../components/Tianzige';
import { useTileColumns } from '../../components/useContentWidth';
import { useStrings } from '../../locales/LocaleContext';
import { ZH_HANS_STRINGS } from '../../locales/zhHans';

/** Stroke names are dictionary content, so they are Chinese in every locale. */
const STROKE_CLASS_NAMES = ZH_HANS_STRINGS.common.strokeClasses;

function StrokeClassSequence({ strokeSequence, size }: { strokeSequence: string; size: number }): ReactElement {
  const { entry } = useStrings();
  const strokeClasses = [...strokeSequence].map((digit) => Number(digit) as StrokeClass);
  return (
    <>
      <ThemedText variant="detail" color="foregroundMuted" style={styles.note}>
        {entry.noStrokeGraphics}
      </ThemedText>
      <WrappingRow>
        {strokeClasses.map((strokeClass, index) => (
          <View key={index} style={styles.step}>
            <Tianzige size={size}>
              <StrokeClassGlyph strokeClass={strokeClass} color="foreground" />
            </Tianzige>
            <ThemedText variant="caption" color="foregroundMuted" isCompact isCentered>
              {`${index + 1} ${STROKE_CLASS_NAMES[strokeClass]}`}
            </ThemedText>
          </View>
        ))}
      </WrappingRow>
    </>
  );
}

export function StrokeOrderSection({
  strokeSequence,
  strokeData,
}: {
  strokeSequence: string;
  strokeData: StrokeData | null;
}): ReactElement {
  const { entry } = useStrings();
  const { columnCount, tileWidth } = useTileColumns(MIN_STROKE_STEP_SIZE);
  return (
    <Section title={entry.strokeOrder}>
      {strokeData ? (
        <WrappingRow>
          {Array.from({ length: Math.ceil(strokeData.strokes.length / columnCount) }, (_, rowIndex) => (
            <StrokeSteps
              key={rowIndex}
              strokeData={strokeData}
              startIndex={rowIndex * columnCount}
              maxStepCount={columnCount}
              size={tileWidth}
            />
          ))}
        </WrappingRow>
      ) : (
        <StrokeClassSequence strokeSequence={strokeSequence} size={tileWidth} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: 10 }, step: { gap: 4 } });
