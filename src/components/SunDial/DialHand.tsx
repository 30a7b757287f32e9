import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { clamp, RADIANS_PER_DEGREE } from '@/domain/math';
import type { Coordinates } from '@/domain/places';
import { computeSunPosition, type DaySolar, HORIZON_ELEVATION_DEG } from '@/domain/solar';
import { useEntranceProgress } from '@/hooks';
import { DIAL_COLORS } from '@/theme';

import { DialPivot } from './DialFace';
import { createViewBox } from '../polarGeometry';
import { DIAL_DIAMETER, getDialAngle, SUN_ORBIT_RADIUS } from './dialGeometry';

const SWEEP_DEG = 70;
const SWEEP_DURATION_MS = 1100;
const GNOMON_LENGTH = SUN_ORBIT_RADIUS - 10;

function getShadowLength(elevationDeg: number): number {
  return clamp(32 / Math.tan(Math.max(1, elevationDeg) * RADIANS_PER_DEGREE), 18, 80);
}

interface DialHandProps {
  location: Coordinates;
  day: DaySolar;
  instant: Date;
}

/** The gnomon with the sun at its tip. It is its own layer, so moving it redraws nothing else. */
export function DialHand({ location, day, instant }: DialHandProps): ReactElement {
  const glowId = useId();
  const progress = useEntranceProgress(SWEEP_DURATION_MS);
  const sweep = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(progress.get() - 1) * SWEEP_DEG}deg` }],
  }));
  const { elevationDeg } = computeSunPosition(location, instant);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweep]}>
      <Svg width="100%" height="100%" viewBox={createViewBox(DIAL_DIAMETER)}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.25} stopColor={DIAL_COLORS.sunGlow} stopOpacity={0.95} />
            <Stop offset={0.6} stopColor={DIAL_COLORS.sunGlow} stopOpacity={0.32} />
            <Stop offset={1} stopColor={DIAL_COLORS.sunGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <G transform={`rotate(${getDialAngle(day, instant).toFixed(2)})`}>
          {elevationDeg >= HORIZON_ELEVATION_DEG ? (
            <>
              <Path
                d={`M-8 0L0 ${getShadowLength(elevationDeg)}L8 0z`}
                fill={DIAL_COLORS.shadow}
                fillOpacity={0.2}
              />
              <Circle cy={-SUN_ORBIT_RADIUS} r={34} fill={`url(#${glowId})`} />
              <Circle
                cy={-SUN_ORBIT_RADIUS}
                r={11}
                fill={DIAL_COLORS.sun}
                stroke={DIAL_COLORS.sunGlow}
                strokeWidth={2}
              />
            </>
          ) : (
            <Circle
              cy={-SUN_ORBIT_RADIUS}
              r={9}
              fill={DIAL_COLORS.hourRing}
              fillOpacity={0.6}
              stroke={DIAL_COLORS.brassLight}
              strokeWidth={1.8}
            />
          )}
          <Path d={`M-6 0L0 ${-GNOMON_LENGTH}L6 0z`} fill={DIAL_COLORS.gnomonLight} />
          <Path d={`M0 0V${-GNOMON_LENGTH}L6 0z`} fill={DIAL_COLORS.brassDark} />
        </G>
        <DialPivot />
      </Svg>
    </Animated.View>
  );
}
