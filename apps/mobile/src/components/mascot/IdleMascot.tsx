import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Mascot } from './Mascot';

const RESTING_FRAME = { pose: 'idle', isInhaling: false, durationMs: 1100 } as const;
const INHALING_FRAME = { pose: 'idle', isInhaling: true, durationMs: 900 } as const;
const BLINKING_FRAME = { pose: 'blink', isInhaling: false, durationMs: 160 } as const;
const FRAMES = [RESTING_FRAME, INHALING_FRAME, RESTING_FRAME, INHALING_FRAME, BLINKING_FRAME];

/** The mascot, breathing and blinking while its screen is focused. */
export function IdleMascot(): ReactElement {
  const [frameIndex, setFrameIndex] = useState(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const frame = FRAMES[frameIndex] ?? RESTING_FRAME;

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    const timeout = setTimeout(() => setFrameIndex((frameIndex + 1) % FRAMES.length), frame.durationMs);
    return () => clearTimeout(timeout);
  }, [frame, frameIndex, isFocused, isMotionReduced]);

  return (
    <View style={frame.isInhaling && styles.inhaling}>
      <Mascot pose={frame.pose} size={72} />
    </View>
  );
}

const styles = StyleSheet.create({ inhaling: { transform: [{ scaleY: 1.03 }], transformOrigin: 'bottom' } });
