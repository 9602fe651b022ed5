import { STROKE_DURATIONS_MS, type StrokeData } from '@tiantian/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlainButton } from '../../components/buttons';
import { ControlButton } from '../../components/ControlButton';
import { ScrollBody } from '../../components/Screen';
import { SelectionScroller } from '../../components/SelectionScroller';
import { SpeedControl } from '../../components/SpeedControl';
import { MIN_STROKE_STEP_SIZE, StrokeSteps } from '../../components/StrokeSteps';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCanvasSize } from '../../components/useCanvasSize';
import { useStrings } from '../../locales/LocaleContext';
import { useUserState } from '../../services/ServicesContext';
import { SCREEN_PADDING } from '../../theme/metrics';
import { AnimatedStroke } from './AnimatedStroke';
import { StrokeCounter } from './StrokeCounter';
import { StrokeGrid } from './StrokeGrid';
import { StrokeNumbers } from './StrokeNumbers';
import { useStrokePlayback } from './useStrokePlayback';

/** The header, mode control, counter, strip and buttons. On a small phone the speed control is reached by scrolling. */
const RESERVED_HEIGHT = 360;

const MAIN_ACTION_BY_MODE = {
  idle: 'play',
  paused: 'play',
  stepping: 'play',
  playing: 'pause',
  done: 'restart',
} as const;
const ACTION_ICONS = { play: Play, pause: Pause, restart: RotateCcw, previous: StepBack, next: StepForward };

export function PlaybackView({ strokeData }: { strokeData: StrokeData }): ReactElement {
  const { player } = useStrings();
  const gridSize = useCanvasSize(RESERVED_HEIGHT);
  const [speed, setSpeed] = useState(useUserState((state) => state.settings.animSpeed));
  const durationMs = STROKE_DURATIONS_MS[speed];
  const [{ mode, currentStroke, strokeCount }, dispatch] = useStrokePlayback(strokeData, durationMs);
  const strokeIndex = currentStroke - 1;
  const strokeName = strokeData.strokeTypes[strokeIndex];
  const isAnimated = currentStroke > 0 && mode !== 'done';
  useAnnouncement(strokeName ? player.strokeLabel(currentStroke, strokeName) : null);

  function renderControl(type: keyof typeof ACTION_ICONS, isPrimary = false): ReactElement {
    return (
      <ControlButton
        label={player[type]}
        icon={ACTION_ICONS[type]}
        isPrimary={isPrimary}
        onPress={() => dispatch({ type })}
      />
    );
  }

  function renderStep(index: number): ReactElement {
    return (
      <PlainButton
        aria-label={player.strokeLabel(index + 1, strokeData.strokeTypes[index] ?? '')}
        onPress={() => dispatch({ type: 'seek', strokeNumber: index + 1 })}
      >
        <StrokeSteps
          strokeData={strokeData}
          startIndex={index}
          size={MIN_STROKE_STEP_SIZE}
          isSelected={index === strokeIndex}
        />
      </PlainButton>
    );
  }

  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <View style={styles.grid}>
        <StrokeGrid
          strokeData={strokeData}
          size={gridSize}
          finishedCount={isAnimated ? strokeIndex : currentStroke}
          hasOutline
        >
          {isAnimated && (
            <AnimatedStroke
              key={`${strokeIndex} ${mode === 'stepping'}`}
              strokeData={strokeData}
              strokeIndex={strokeIndex}
              gridSize={gridSize}
              durationMs={durationMs}
              isPaused={mode === 'paused'}
            />
          )}
          <StrokeNumbers medians={strokeData.medians} currentStroke={currentStroke} gridSize={gridSize} />
        </StrokeGrid>
      </View>
      <StrokeCounter strokeNumber={currentStroke} strokeCount={strokeCount} strokeName={strokeName} />
      <View style={styles.strip}>
        <SelectionScroller
          itemKeys={[...strokeData.strokes.keys()]}
          selectedKey={Math.max(strokeIndex, 0)}
          renderItem={renderStep}
        />
      </View>
      <View style={styles.controls}>
        {renderControl('restart')}
        {renderControl('previous')}
        {renderControl(MAIN_ACTION_BY_MODE[mode], true)}
        {renderControl('next')}
      </View>
      <SpeedControl label={player.speed} value={speed} onChange={setSpeed} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10 },
  grid: { alignItems: 'center' },
  strip: { marginHorizontal: -SCREEN_PADDING },
  controls: { flexDirection: 'row', gap: 10 },
});
