import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DIAL_COLORS } from '@/theme';

import { getPolarPoint } from '../polarGeometry';
import { FACE_RADIUS } from './dialGeometry';

const BELL_PATH =
  'M0 -5.2c2.2 0 3.3 1.8 3.3 3.9c0 2.3 1.3 2.9 1.3 4h-9.2c0 -1.1 1.3 -1.7 1.3 -4c0 -2.1 1.1 -3.9 3.3 -3.9z';
const CLAPPER_PATH = 'M-1.6 3.5a1.6 1.6 0 0 0 3.2 0z';

export function DialBell({ angleDeg }: { angleDeg: number }): ReactElement {
  const [x, y] = getPolarPoint(angleDeg, FACE_RADIUS);

  return (
    <G transform={`translate(${x.toFixed(2)} ${y.toFixed(2)})`}>
      <Circle r={9.5} fill={DIAL_COLORS.bell} stroke={DIAL_COLORS.brassLight} strokeWidth={1.2} />
      <Path d={BELL_PATH + CLAPPER_PATH} fill={DIAL_COLORS.brassLight} />
    </G>
  );
}
