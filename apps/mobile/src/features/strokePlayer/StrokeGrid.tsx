import type { StrokeData } from '@tiantian/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Tianzige } from '../../components/Tianzige';
import { useTheme } from '../../theme/ThemeContext';

interface StrokeGridProps extends PropsWithChildren {
  strokeData: StrokeData;
  size: number;
  finishedCount: number;
  hasOutline: boolean;
}

/** A Tianzige with the first `finishedCount` strokes written, optionally over the grey outline of the others. */
export function StrokeGrid({
  strokeData: { strokes },
  size,
  finishedCount,
  hasOutline,
  children,
}: StrokeGridProps): ReactElement {
  const { colors } = useTheme();
  const shapes = (
    <>
      {hasOutline && (
        <Path testID="stroke-outline" d={strokes.slice(finishedCount).join('')} fill={colors.strokePending} />
      )}
      {strokes.slice(0, finishedCount).map((outline, index) => (
        <Path key={index} testID="drawn-stroke" d={outline} fill={colors.foreground} />
      ))}
    </>
  );
  return (
    <Tianzige size={size} shapes={shapes}>
      {children}
    </Tianzige>
  );
}
