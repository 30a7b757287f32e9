import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  ChartLabel,
  createRaysPath,
  createSectorPath,
  createViewBox,
  getPolarPoint,
} from '@/components';
import { createRange } from '@/domain/math';
import { getCompassPoint, translate } from '@/locales';
import { useTheme } from '@/theme';

const SIZE = 136;
const RADIUS = 50;
const TICKS_PATH = createRaysPath(
  createRange(24).map((index) => index * 15),
  [RADIUS - 4, RADIUS],
);

interface CompassProps {
  startAzimuthDeg: number;
  /** Positive is clockwise. */
  sweepDeg: number;
}

export function Compass({ startAzimuthDeg, sweepDeg }: CompassProps): ReactElement {
  const { colors } = useTheme();
  const [sunX, sunY] = getPolarPoint(startAzimuthDeg + sweepDeg / 2, RADIUS - 7);

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={createViewBox(SIZE)}>
        <Circle r={RADIUS} fill={colors.surfaceMuted} />
        <Path
          d={createSectorPath(startAzimuthDeg, startAzimuthDeg + sweepDeg, [0, RADIUS])}
          fill={colors.primary}
        />
        <Path d={TICKS_PATH} stroke={colors.textMuted} strokeWidth={0.8} />
        <Circle
          cx={sunX}
          cy={sunY}
          r={6.5}
          fill={colors.onSky}
          stroke={colors.primary}
          strokeWidth={2}
        />
        <Circle r={3.5} fill={colors.text} />
        {[0, 90, 180, 270].map((azimuthDeg) => {
          const [x, y] = getPolarPoint(azimuthDeg, RADIUS + 11);
          return (
            <ChartLabel key={azimuthDeg} x={x} y={y + 4}>
              {translate(`compass.${getCompassPoint(azimuthDeg)}.letters`)}
            </ChartLabel>
          );
        })}
      </Svg>
    </View>
  );
}
