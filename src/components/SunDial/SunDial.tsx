import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { DaySolar } from '@/domain/solar';
import type { ClockFormat } from '@/locales';
import { DIAL_COLORS } from '@/theme';

import { DialBell } from './DialBell';
import { DialFace, DialPivot } from './DialFace';
import { createViewBox } from '../polarGeometry';
import {
  DIAL_DIAMETER,
  getDialAngle,
  HOUR_RING_RADIUS,
  listDialMarks,
  listDialSectors,
} from './dialGeometry';
import { DialGradients, getGradientUrl } from './DialGradients';
import { HourRing } from './HourRing';
import { PhaseRing } from './PhaseRing';

/** The drawing extends beyond the dial to hold its shadow. */
const CANVAS_DIAMETER = 376;

interface SunDialProps extends PropsWithChildren {
  size: number;
  day: DaySolar;
  clockFormat: ClockFormat;
  isSunUp: boolean;
  alarmTimes: readonly Date[];
}

/** The 24-hour dial of one solar day. Its child, if any, is a `DialHand`. */
export function SunDial({
  size,
  day,
  clockFormat,
  isSunUp,
  alarmTimes,
  children,
}: SunDialProps): ReactElement {
  const dialId = useId();
  const marks = listDialMarks(day, clockFormat.timeZoneId);
  const sectors = listDialSectors(day);
  const canvasSize = (size * CANVAS_DIAMETER) / DIAL_DIAMETER;

  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <View style={{ margin: (size - canvasSize) / 2 }}>
        <Svg width={canvasSize} height={canvasSize} viewBox={createViewBox(CANVAS_DIAMETER)}>
          <DialGradients dialId={dialId} />
          <Circle cy={9} r={177} fill={getGradientUrl(dialId, 'dropShadow')} />
          <Circle r={DIAL_DIAMETER / 2} fill={getGradientUrl(dialId, 'brass')} />
          <Circle r={HOUR_RING_RADIUS} fill={DIAL_COLORS.hourRing} />
          <HourRing marks={marks} use24h={clockFormat.use24h} />
          <PhaseRing dialId={dialId} day={day} sectors={sectors} />
          <DialFace dialId={dialId} marks={marks} sectors={sectors} isSunUp={isSunUp} />
          <DialPivot />
          {alarmTimes.map((instant, index) => (
            <DialBell key={index} angleDeg={getDialAngle(day, instant)} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
