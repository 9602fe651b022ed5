import type { Point, Polyline } from '@tiantian/core';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useStrings } from '../locales/LocaleContext';
import { useTheme } from '../theme/ThemeContext';
import { getInkPath } from './inkPath';
import { useRootNavigation } from './useRootNavigation';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Bounds the work per frame during a scribble. A stroke across a phone's canvas has under 300 points. */
const MAX_POINTS_PER_STROKE = 600;
/** In pixels. Keeps a slow stroke from reaching the point limit. */
const MIN_POINT_DISTANCE = 3;
const MAX_STATIONARY_POINTS = 2;
const NO_STROKES: readonly Polyline[] = [];

interface InkCanvasProps {
  size: number;
  /** Finished strokes to keep showing. */
  strokes?: readonly Polyline[];
  /** Receives each finished stroke in pixels from the top left corner. */
  onStroke: (stroke: Polyline) => void;
}

/** A transparent layer on which one finger draws. The ink follows it on the UI thread, without a React render. */
export function InkCanvas({ size, strokes = NO_STROKES, onStroke }: InkCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { handwriting } = useStrings();
  const navigation = useRootNavigation();
  const points = useSharedValue<Point[]>([]);
  const pointerId = useSharedValue<number | null>(null);
  const animatedProps = useAnimatedProps(() => ({ d: getInkPath(points.get()) }));
  const finishedPath = useMemo(() => strokes.map(getInkPath).join(''), [strokes]);

  // A horizontal stroke would otherwise start the back gesture on iOS.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  function clearFinishedInk(): void {
    'worklet';
    if (pointerId.get() === null) points.set([]);
  }

  function commitStroke(stroke: Polyline): void {
    onStroke(stroke);
    // Keeping the live ink until the next frame covers the render that shows its replacement.
    requestAnimationFrame(() => scheduleOnUI(clearFinishedInk));
  }

  const gesture = Gesture.Manual()
    .onTouchesDown(({ changedTouches: [touch] }, stateManager) => {
      // A contact that has hardly moved, such as a resting knuckle, is replaced by the next one.
      if (!touch || (pointerId.get() !== null && points.get().length > MAX_STATIONARY_POINTS)) return;
      pointerId.set(touch.id);
      points.set([[touch.x, touch.y]]);
      stateManager.activate();
    })
    .onTouchesMove(({ changedTouches }) => {
      const touch = changedTouches.find(({ id }) => id === pointerId.get());
      const lastPoint = points.get().at(-1);
      if (!touch || !lastPoint || points.get().length >= MAX_POINTS_PER_STROKE) return;
      const distance = Math.hypot(touch.x - lastPoint[0], touch.y - lastPoint[1]);
      if (distance >= MIN_POINT_DISTANCE) points.set([...points.get(), [touch.x, touch.y]]);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      if (changedTouches.some(({ id }) => id === pointerId.get())) {
        pointerId.set(null);
        scheduleOnRN(commitStroke, points.get());
      }
      if (numberOfTouches === 0) stateManager.end();
    })
    // The system cancelled the touch, for example for a call. The partial stroke is discarded.
    .onTouchesCancelled((_, stateManager) => {
      if (pointerId.get() === null) return;
      pointerId.set(null);
      points.set([]);
      stateManager.fail();
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="ink-canvas"
        accessible
        aria-label={handwriting.canvas}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size} height={size} style={styles.ink}>
          <G
            fill="none"
            stroke={colors.foreground}
            strokeWidth={size / 32}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={finishedPath} />
            <AnimatedPath animatedProps={animatedProps} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
