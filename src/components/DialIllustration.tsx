import type { ReactElement } from 'react';

import { computeDaySolar } from '@/domain/solar';
import { addMinutes } from '@/domain/time';
import { useClockFormat } from '@/hooks';

import { DialHand } from './SunDial/DialHand';
import { SunDial } from './SunDial/SunDial';

// An equinox at a middle latitude gives a symmetric dial with every light phase.
const LOCATION = { latitude: 50, longitude: 1.85, timeZoneId: 'Etc/UTC' };
const EQUINOX_DATE = '2000-03-20';

/** A decorative dial that shows either the sun or an alarm's bell. */
export function DialIllustration({
  size,
  subject,
}: {
  size: number;
  subject: 'sun' | 'bell';
}): ReactElement {
  const clockFormat = useClockFormat(LOCATION.timeZoneId);
  const day = computeDaySolar(LOCATION, EQUINOX_DATE);
  const { solarNoon } = day.events;

  return (
    <SunDial
      size={size}
      day={day}
      clockFormat={clockFormat}
      isSunUp
      alarmTimes={subject === 'bell' ? [addMinutes(solarNoon, 295)] : []}
    >
      {subject === 'sun' && (
        <DialHand location={LOCATION} day={day} instant={addMinutes(solarNoon, -160)} />
      )}
    </SunDial>
  );
}
