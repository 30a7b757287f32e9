import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, BothClocksNote, Note, Row, TimeText } from '@/components';
import type { Alarm, AlarmLocation } from '@/domain/alarms';
import { getLocalDate, getMinutesUntil, MINUTES_PER_DAY } from '@/domain/time';
import { useAppState, useClockFormat, useNow, useToday } from '@/hooks';
import {
  formatAge,
  formatDuration,
  formatMissingOccurrence,
  formatRelativeDay,
  formatTime,
  joinDetails,
  translate,
} from '@/locales';
import { selectAlarmLocation } from '@/store';
import { SPACING } from '@/theme';

function NextFireTime({ fireAt, timeZoneId }: { fireAt: Date; timeZoneId: string }): ReactElement {
  const clockFormat = useClockFormat(timeZoneId);
  const today = useToday(timeZoneId);
  const remainingMin = getMinutesUntil(fireAt, useNow());
  const isSoon = remainingMin > 0 && remainingMin < MINUTES_PER_DAY;

  return (
    <Row style={styles.fireTime}>
      <TimeText variant="timeLarge">{formatTime(fireAt, clockFormat)}</TimeText>
      <AppText variant="caption" color="textMuted">
        {joinDetails(
          formatRelativeDay(getLocalDate(timeZoneId, fireAt), today),
          isSoon && translate('time.in', { duration: formatDuration(remainingMin) }),
        )}
      </AppText>
    </Row>
  );
}

/** Names the fallback location of an alarm that cannot follow the user. */
function FallbackNote({
  alarm,
  location,
}: {
  alarm: Alarm;
  location: AlarmLocation;
}): ReactElement | null {
  const text = useAppState(({ now }) => {
    if ('name' in location) return translate('alarms.usesDefaultPlace', { place: location.name });
    if (alarm.state !== 'permissionBlocked') return null;
    return translate('alarms.usesFix', { age: formatAge(location.fixedAt, now) });
  });
  return text ? <Note icon="warning-outline" text={text} color="accent" /> : null;
}

export function AlarmStatus({ alarm }: { alarm: Alarm }): ReactElement {
  const { enabled, placeId, state, nextFireAt, nextOccurrenceDate } = alarm;
  const location = useAppState((appState) => selectAlarmLocation(appState, placeId));

  if (!enabled)
    return (
      <AppText variant="subheadMedium" color="textMuted">
        {translate('alarms.paused')}
      </AppText>
    );
  if (!location) {
    return (
      <AppText variant="subheadMedium" color="danger">
        {translate(placeId === null ? 'alarms.noLocation' : 'alarms.noPlace')}
      </AppText>
    );
  }

  const { timeZoneId } = location;
  return (
    <>
      {state === 'noEvent' || !nextFireAt ? (
        <AppText variant="subheadMedium" color="textMuted">
          {formatMissingOccurrence(
            alarm,
            nextOccurrenceDate,
            getLocalDate(timeZoneId, alarm.lastComputedAt),
          )}
        </AppText>
      ) : (
        <>
          <NextFireTime fireAt={nextFireAt} timeZoneId={timeZoneId} />
          <BothClocksNote location={location} fireAt={nextFireAt} />
        </>
      )}
      {placeId === null && <FallbackNote alarm={alarm} location={location} />}
    </>
  );
}

const styles = StyleSheet.create({
  fireTime: { alignItems: 'baseline', flexWrap: 'wrap', columnGap: SPACING.sm },
});
