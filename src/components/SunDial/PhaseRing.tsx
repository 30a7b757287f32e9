import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { type DaySolar, LIGHT_PHASES, PHASE_RANGES } from '@/domain/solar';
import { DIAL_COLORS, PHASE_COLORS } from '@/theme';

import { createRaysPath } from '../polarGeometry';
import {
  createPhasePath,
  type DialSector,
  FACE_RADIUS,
  getDialAngle,
  PHASE_RING_RADIUS,
  SUN_ORBIT_RADIUS,
} from './dialGeometry';
import { getGradientUrl } from './DialGradients';

const RING_RADII = [FACE_RADIUS, PHASE_RING_RADIUS] as const;

function createDiamondPath(centerY: number): string {
  return `M0 ${centerY - 7.5}l5.5 7.5l-5.5 7.5l-5.5 -7.5z`;
}

function getMarkerColor(elevationDeg: number): string {
  return elevationDeg >= PHASE_RANGES.golden.minDeg
    ? DIAL_COLORS.daylightMarker
    : DIAL_COLORS.brassLight;
}

interface PhaseRingProps {
  dialId: string;
  day: DaySolar;
  sectors: DialSector[];
}

export function PhaseRing({ dialId, day, sectors }: PhaseRingProps): ReactElement {
  const { events, elevationRange } = day;
  const horizonAngles = [events.sunrise, events.sunset].flatMap((instant) =>
    instant ? getDialAngle(day, instant) : [],
  );

  return (
    <>
      {LIGHT_PHASES.map((phase) => (
        <Path
          key={phase}
          d={createPhasePath(sectors, phase, RING_RADII)}
          fill={PHASE_COLORS[phase]}
          stroke={PHASE_COLORS[phase]}
          strokeWidth={0.5}
        />
      ))}
      <Path
        d={createRaysPath(horizonAngles, RING_RADII)}
        stroke={DIAL_COLORS.horizon}
        strokeWidth={1.2}
      />
      <Circle
        r={PHASE_RING_RADIUS}
        fill={getGradientUrl(dialId, 'ringShade')}
        stroke={getGradientUrl(dialId, 'brass')}
        strokeWidth={1.6}
      />
      <Path d={createDiamondPath(-SUN_ORBIT_RADIUS)} fill={getMarkerColor(elevationRange.maxDeg)} />
      <Path
        d={createDiamondPath(SUN_ORBIT_RADIUS)}
        fill="none"
        stroke={getMarkerColor(elevationRange.minDeg)}
        strokeWidth={1.3}
      />
    </>
  );
}
