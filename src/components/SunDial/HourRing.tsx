import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { translate } from '@/locales';
import { DIAL_COLORS, TYPOGRAPHY } from '@/theme';

import { createRaysPath, getPolarPoint } from '../polarGeometry';
import { type DialMark, getMarkAngles, PHASE_RING_RADIUS } from './dialGeometry';

const NUMERAL_RADIUS = 145;
const NUMERAL_SIZE = 12.5;

function Numeral({ mark, use24h }: { mark: DialMark; use24h: boolean }): ReactElement {
  const hour = mark.minuteOfDay / 60;
  const [x, y] = getPolarPoint(mark.angleDeg, NUMERAL_RADIUS);
  const hasDayPeriod = !use24h && hour % 6 === 0;

  return (
    <>
      <Text
        x={x}
        y={y + (hasDayPeriod ? 1 : 4.5)}
        fontSize={NUMERAL_SIZE}
        fontFamily={TYPOGRAPHY.title.fontFamily}
        textAnchor="middle"
      >
        {use24h ? hour || 24 : hour % 12 || 12}
      </Text>
      {hasDayPeriod && (
        <Text
          x={x}
          y={y + 8.5}
          fontSize={7}
          fontFamily={TYPOGRAPHY.headline.fontFamily}
          textAnchor="middle"
        >
          {translate(hour < 12 ? 'time.am' : 'time.pm')}
        </Text>
      )}
    </>
  );
}

export function HourRing({ marks, use24h }: { marks: DialMark[]; use24h: boolean }): ReactElement {
  const quarterHourTicks = createRaysPath(getMarkAngles(marks, 15), [
    PHASE_RING_RADIUS,
    PHASE_RING_RADIUS + 3.5,
  ]);
  const evenHourTicks = createRaysPath(getMarkAngles(marks, 120), [
    PHASE_RING_RADIUS,
    PHASE_RING_RADIUS + 5,
  ]);
  const oddHourTicks = createRaysPath(getMarkAngles(marks, 120, 60), [
    PHASE_RING_RADIUS,
    PHASE_RING_RADIUS + 10,
  ]);

  return (
    <G fill={DIAL_COLORS.brassLight}>
      <Path
        d={quarterHourTicks}
        stroke={DIAL_COLORS.brassLight}
        strokeWidth={0.6}
        strokeOpacity={0.65}
      />
      <Path d={evenHourTicks + oddHourTicks} stroke={DIAL_COLORS.brassLight} strokeWidth={1.1} />
      {marks
        .filter(({ minuteOfDay }) => minuteOfDay % 120 === 0)
        .map((mark, index) => (
          <Numeral key={index} mark={mark} use24h={use24h} />
        ))}
    </G>
  );
}
