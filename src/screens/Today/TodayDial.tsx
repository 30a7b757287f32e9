import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DialHand, SunDial, Touchable } from '@/components';
import { getFireTime } from '@/domain/alarms';
import { computeSunPosition, getDayLengthMin, HORIZON_ELEVATION_DEG } from '@/domain/solar';
import { type Selection, type SelectionProps, useAppState, useDayAlarms, useNow } from '@/hooks';
import { formatDuration, formatPolarState, formatTime, joinDetails, translate } from '@/locales';

function formatDialSummary({ day, clockFormat }: Selection, alarmCount: number): string {
  const summary = translate('today.dialSummary', {
    sunrise: formatTime(day.events.sunrise, clockFormat),
    noon: formatTime(day.events.solarNoon, clockFormat),
    sunset: formatTime(day.events.sunset, clockFormat),
    duration: formatDuration(getDayLengthMin(day)),
  });
  return joinDetails(
    summary,
    formatPolarState(day),
    alarmCount > 0 && translate('today.dialAlarms', { count: alarmCount }),
  );
}

function LiveHand({ selection: { place, day } }: SelectionProps): ReactElement {
  return <DialHand location={place} day={day} instant={useNow()} />;
}

export function TodayDial({ selection, size }: SelectionProps & { size: number }): ReactElement {
  const { place, day, isToday, clockFormat } = selection;
  const navigation = useNavigation();
  const alarmTimes = useDayAlarms(place, day).flatMap((alarm) => getFireTime(alarm, day) ?? []);
  const isSunUp = useAppState(({ now }) =>
    isToday
      ? computeSunPosition(place, now).elevationDeg >= HORIZON_ELEVATION_DEG
      : day.polar !== 'polarNight',
  );

  return (
    <Touchable
      aria-label={formatDialSummary(selection, alarmTimes.length)}
      accessibilityHint={translate('today.dialHint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Almanac' })}
      style={styles.dial}
    >
      <SunDial
        size={size}
        day={day}
        clockFormat={clockFormat}
        isSunUp={isSunUp}
        alarmTimes={alarmTimes}
      >
        {isToday && <LiveHand selection={selection} />}
      </SunDial>
    </Touchable>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: 'center' } });
