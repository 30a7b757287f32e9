import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components';
import { addDays, getLocalDate } from '@/domain/time';
import { useAppState } from '@/hooks';
import { formatTime, formatUpcomingDate, translate } from '@/locales';
import { type AppState, canNotify } from '@/store';
import { SPACING } from '@/theme';

function formatScheduleNote(state: AppState): string | null {
  const { alarms, scheduleExpiresAt, deviceZoneId, now, settings } = state;
  if (
    !canNotify(state) ||
    state.isSchedulingRefused ||
    !alarms.some(({ nextFireAt }) => nextFireAt)
  )
    return null;
  if (!scheduleExpiresAt) {
    const isAnyUnset = alarms.some(({ enabled, nextFireAt }) => enabled && !nextFireAt);
    return isAnyUnset ? null : translate('alarms.allSet');
  }

  const today = getLocalDate(deviceZoneId, now);
  const lastFullDate = addDays(getLocalDate(deviceZoneId, scheduleExpiresAt), -1);
  const date =
    lastFullDate < today
      ? formatTime(scheduleExpiresAt, { timeZoneId: deviceZoneId, use24h: settings.use24h })
      : formatUpcomingDate(lastFullDate, today);
  return translate('alarms.setUntil', { date });
}

/** The date until which every alarm is with the system. */
export function ScheduleNote(): ReactElement | null {
  const text = useAppState(formatScheduleNote);
  if (!text) return null;

  return (
    <View style={styles.note}>
      <Note icon="checkmark-circle-outline" text={text} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.sm } });
