import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DIAL_COLORS, PHASE_COLORS } from '@/theme';

import { createRaysPath } from '../polarGeometry';
import {
  createPhasePath,
  type DialMark,
  type DialSector,
  FACE_RADIUS,
  getMarkAngles,
} from './dialGeometry';
import { getGradientUrl } from './DialGradients';

const HUB_RADIUS = 24;
const ENGRAVING_RADIUS = 78;

interface DialFaceProps {
  dialId: string;
  marks: DialMark[];
  sectors: DialSector[];
  isSunUp: boolean;
}

export function DialFace({ dialId, marks, sectors, isSunUp }: DialFaceProps): ReactElement {
  return (
    <>
      <Circle r={FACE_RADIUS} fill={getGradientUrl(dialId, isSunUp ? 'dayFace' : 'nightFace')} />
      <Path
        d={createPhasePath(sectors, 'golden', [0, FACE_RADIUS])}
        fill={PHASE_COLORS.golden}
        fillOpacity={0.26}
      />
      <G
        fill="none"
        stroke={isSunUp ? DIAL_COLORS.brassDark : DIAL_COLORS.brassLight}
        strokeWidth={0.6}
        strokeOpacity={0.4}
      >
        <Circle r={HUB_RADIUS} />
        <Circle r={ENGRAVING_RADIUS} />
        <Path d={createRaysPath(getMarkAngles(marks, 120), [HUB_RADIUS, ENGRAVING_RADIUS])} />
        <Path
          d={createRaysPath(getMarkAngles(marks, 120, 60), [HUB_RADIUS, ENGRAVING_RADIUS - 12])}
          strokeOpacity={0.2}
        />
      </G>
      <Circle
        r={FACE_RADIUS}
        fill="none"
        stroke={getGradientUrl(dialId, 'brass')}
        strokeWidth={3.5}
      />
    </>
  );
}

export function DialPivot(): ReactElement {
  return (
    <>
      <Circle r={10} fill={DIAL_COLORS.brassLight} stroke={DIAL_COLORS.brassDark} strokeWidth={1} />
      <Circle r={3} fill={DIAL_COLORS.brassDark} />
    </>
  );
}
