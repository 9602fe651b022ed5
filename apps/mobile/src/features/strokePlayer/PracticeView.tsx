import {
  createPracticeState,
  type Polyline,
  type PracticeMode,
  type PracticeState,
  reducePracticeState,
  STROKE_DURATIONS_MS,
  type StrokeData,
} from '@tiantian/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { toStrokePoint } from '../../components/gridCoordinates';
import { InkCanvas } from '../../components/InkCanvas';
import { CompletionCard } from '../../components/mascot/CompletionCard';
import { MascotPrompt } from '../../components/mascot/MascotPrompt';
import { FixedBody, ScrollBody } from '../../components/Screen';
import { WrappingRow } from '../../components/Section';
import { MIN_STROKE_STEP_SIZE, StrokeSteps } from '../../components/StrokeSteps';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCanvasSize } from '../../components/useCanvasSize';
import { useScreenLimits } from '../../components/useScreenLimits';
import type { Strings } from '../../locales/en';
import { useStrings } from '../../locales/LocaleContext';
import { AnimatedStroke } from './AnimatedStroke';
import { StrokeCounter } from './StrokeCounter';
import { StrokeGrid } from './StrokeGrid';

/** The header, mode control, counter, prompt and buttons. */
const RESERVED_HEIGHT = 336;
/** How long an accepted stroke takes to fill in its Kaiti shape. */
const FILL_DURATION_MS = 160;

function getPrompt({ practice }: Strings, mode: PracticeMode, { verdict, demonstrationCount }: PracticeState): string {
  // A wrong order or direction is more useful to hear than a plain request to watch.
  if (verdict === 'wrongOrder' || verdict === 'wrongDirection') return practice.verdicts[verdict];
  if (demonstrationCount > 0) return practice.demonstration;
  if (verdict) return practice.verdicts[verdict];
  return mode === 'trace' ? practice.tracePrompt : practice.recallPrompt;
}

export function PracticeView({ mode, strokeData }: { mode: PracticeMode; strokeData: StrokeData }): ReactElement {
  const strings = useStrings();
  const { practice, player } = strings;
  const { isShort } = useScreenLimits();
  const gridSize = useCanvasSize(RESERVED_HEIGHT);
  const [state, dispatch] = useReducer(reducePracticeState, createPracticeState(strokeData.medians, mode));
  const { status, strokeIndex, demonstrationCount, helpedStrokeIndexes } = state;
  const prompt = getPrompt(strings, mode, state);
  useAnnouncement(status === 'writing' ? prompt : null);

  const restartPractice = (): void => dispatch({ type: 'restart' });
  const gradeInk = (ink: Polyline): void =>
    dispatch({ type: 'draw', stroke: ink.map((point) => toStrokePoint(point, gridSize)) });

  const grid = (
    <View style={styles.grid}>
      <StrokeGrid
        strokeData={strokeData}
        size={gridSize}
        finishedCount={Math.max(strokeIndex - 1, 0)}
        hasOutline={mode === 'trace'}
      >
        {strokeIndex > 0 && (
          <AnimatedStroke
            key={strokeIndex}
            strokeData={strokeData}
            strokeIndex={strokeIndex - 1}
            gridSize={gridSize}
            durationMs={FILL_DURATION_MS}
            color="foreground"
          />
        )}
        {demonstrationCount > 0 && (
          <AnimatedStroke
            key={`demonstration ${demonstrationCount}`}
            strokeData={strokeData}
            strokeIndex={strokeIndex}
            gridSize={gridSize}
            durationMs={STROKE_DURATIONS_MS.slow}
          />
        )}
        {status === 'writing' && <InkCanvas size={gridSize} onStroke={gradeInk} />}
      </StrokeGrid>
    </View>
  );

  if (status === 'complete') {
    const neededHelp = helpedStrokeIndexes.length > 0;
    return (
      <ScrollBody>
        {!(isShort && neededHelp) && grid}
        <CompletionCard
          title={practice.completeTitle}
          message={neededHelp ? practice.helpNeeded(helpedStrokeIndexes.length) : practice.noHelpNeeded}
        >
          {neededHelp && (
            <WrappingRow>
              {helpedStrokeIndexes.map((index) => (
                <StrokeSteps key={index} strokeData={strokeData} startIndex={index} size={MIN_STROKE_STEP_SIZE} />
              ))}
            </WrappingRow>
          )}
          <ActionButton label={practice.tryAgain} icon={RotateCcw} variant="primary" onPress={restartPractice} />
        </CompletionCard>
      </ScrollBody>
    );
  }
  return (
    <FixedBody>
      {grid}
      <StrokeCounter
        strokeNumber={strokeIndex + 1}
        strokeCount={strokeData.strokes.length}
        strokeName={mode === 'trace' || demonstrationCount > 0 ? strokeData.strokeTypes[strokeIndex] : undefined}
      />
      <MascotPrompt message={prompt} />
      <View style={styles.buttons}>
        <ActionButton label={player.restart} icon={RotateCcw} onPress={restartPractice} style={styles.button} />
        <ActionButton
          label={practice.showHint}
          icon={Lightbulb}
          onPress={() => dispatch({ type: 'requestHint' })}
          style={styles.button}
        />
      </View>
    </FixedBody>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: 10, marginTop: 'auto' },
  button: { flex: 1 },
});
