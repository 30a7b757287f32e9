import type { ReactElement } from 'react';

import type { AlarmLocation } from '@/domain/alarms';
import { useAppState, useClockFormat, useIsRemoteZone } from '@/hooks';
import { formatTime, translate } from '@/locales';
import type { ColorName } from '@/theme';

import { Note } from './Note';

interface BothClocksNoteProps {
  location: AlarmLocation;
  fireAt: Date;
  color?: ColorName;
}

/** An alarm's time on both clocks. Renders nothing when they agree. */
export function BothClocksNote({
  location,
  fireAt,
  color,
}: BothClocksNoteProps): ReactElement | null {
  const placeFormat = useClockFormat(location.timeZoneId);
  const deviceFormat = useClockFormat(useAppState((state) => state.deviceZoneId));
  if (!useIsRemoteZone(location.timeZoneId, fireAt)) return null;

  const text = translate('alarms.bothClocks', {
    place: 'name' in location ? location.name : translate('alarms.lastLocation'),
    placeTime: formatTime(fireAt, placeFormat),
    deviceTime: formatTime(fireAt, deviceFormat),
  });
  return <Note icon="globe-outline" text={text} color={color} />;
}
