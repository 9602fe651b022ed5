import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MASCOT_PALETTE } from '../../theme/palettes';
import { getSpritePath, MASCOT_SPRITES, type MascotPose, SPRITE_SIZE } from './sprites';

interface MascotProps {
  pose: MascotPose;
  /** A multiple of SPRITE_SIZE keeps the cells on whole pixels. */
  size: 48 | 72 | 96 | 120;
}

export const Mascot = memo(function Mascot({ pose, size }: MascotProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SPRITE_SIZE} ${SPRITE_SIZE}`}>
        {Object.entries(MASCOT_PALETTE).map(([symbol, color]) => (
          <Path key={symbol} d={getSpritePath(MASCOT_SPRITES[pose], symbol)} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
