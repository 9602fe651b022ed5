import { type StrokeData, toPolyline } from '@tiantian/core';
import { type ReactElement, useEffect, useId } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ClipPath, Defs, Path } from 'react-native-svg';

import { StrokeOverlay } from '../../components/Tianzige';
import { useTheme } from '../../theme/ThemeContext';
import { getRevealPath, REVEAL_LINE_WIDTH } from './revealPath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedStrokeProps {
  strokeData: StrokeData;
  strokeIndex: number;
  gridSize: number;
  durationMs: number;
  color?: 'strokeActive' | 'foreground';
  isPaused?: boolean;
}

/** Draws one stroke along its median, starting on mount. Change its key to draw again. */
export function AnimatedStroke({
  strokeData,
  strokeIndex,
  gridSize,
  durationMs,
  color = 'strokeActive',
  isPaused = false,
}: AnimatedStrokeProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const { pathData, length } = getRevealPath(toPolyline(strokeData.medians[strokeIndex] ?? []));
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));

  useEffect(() => {
    if (isPaused) return;
    // The animation is the content here, so it ignores the system's reduce-motion setting.
    progress.set(
      withTiming(1, {
        duration: durationMs * (1 - progress.get()),
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(progress);
  }, [progress, durationMs, isPaused]);

  // Android does not redraw an animated clip path, so the outline is the static clip and only the dash offset changes.
  return (
    <StrokeOverlay size={gridSize}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={strokeData.strokes[strokeIndex]} clipRule="nonzero" />
        </ClipPath>
      </Defs>
      <AnimatedPath
        testID="drawn-stroke"
        d={pathData}
        clipPath={`url(#${clipId})`}
        clipRule="nonzero"
        fill="none"
        stroke={colors[color]}
        strokeWidth={REVEAL_LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length, length + REVEAL_LINE_WIDTH]}
        animatedProps={animatedProps}
      />
    </StrokeOverlay>
  );
}
