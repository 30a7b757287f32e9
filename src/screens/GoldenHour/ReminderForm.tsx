import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createId } from 'uuid';

import {
  AppText,
  Button,
  ErrorNote,
  Note,
  playSuccessHaptic,
  Row,
  SegmentedControl,
} from '@/components';
import { type AlarmDraft, EVERY_DAY, getAlarmEventTime, getFireTime, ONCE } from '@/domain/alarms';
import { GOLDEN_START_EVENTS } from '@/domain/solar';
import { useActions, useAppState, useNow } from '@/hooks';
import { formatDayAndTime, formatDuration, formatTime, translate } from '@/locales';
import { type EditError, selectAlarmLocation } from '@/store';
import { SPACING } from '@/theme';

import type { GoldenPeriodProps } from './goldenProps';
import { findReminderOccurrence } from './reminderOccurrence';

const OFFSETS_MIN = [0, -15, -30, -60];
const DEFAULT_OFFSET_MIN = -30;

export function ReminderForm({ selection, goldenHour, period }: GoldenPeriodProps): ReactElement {
  const { place, day, today, clockFormat } = selection;
  const { saveAlarm } = useActions();
  const now = useNow();
  const location = useAppState((state) => selectAlarmLocation(state, place.id)) ?? place;
  // A fixed id makes a double tap save one alarm.
  const [id] = useState(() => createId());
  const [offsetMin, setOffsetMin] = useState(DEFAULT_OFFSET_MIN);
  const [error, setError] = useState<EditError | null>(null);

  const timing = { eventType: GOLDEN_START_EVENTS[period], offsetMin };
  const occurrence = findReminderOccurrence(timing, day.date, { location, now });
  const fireAt = getFireTime(timing, day);
  const transit = day.events[timing.eventType] ? null : getAlarmEventTime(day, timing.eventType);

  async function saveReminder(
    schedule: Pick<AlarmDraft, 'repeatDays' | 'targetDate'>,
  ): Promise<void> {
    const saveError = await saveAlarm({
      id,
      label: '',
      placeId: place.id,
      mode: 'alarm',
      ...timing,
      ...schedule,
    });
    setError(saveError);
    if (!saveError) playSuccessHaptic();
  }

  return (
    <>
      <AppText role="heading" variant="headline">
        {translate('reminder.title')}
      </AppText>
      <SegmentedControl
        label={translate('reminder.title')}
        values={OFFSETS_MIN}
        selectedValue={offsetMin}
        getLabel={(value) => (value === 0 ? translate('reminder.atStart') : formatDuration(-value))}
        onChange={setOffsetMin}
      />
      {transit && (
        <Note
          icon="information-circle-outline"
          text={translate('reminder.noStart', { time: formatTime(transit, clockFormat) })}
        />
      )}
      {fireAt && fireAt <= now && (
        <Note
          icon="time-outline"
          text={translate('reminder.timePassed', { time: formatTime(fireAt, clockFormat) })}
        />
      )}
      <Row gap="sm" style={styles.buttons}>
        {occurrence && (
          <Button
            label={formatDayAndTime(occurrence.fireAt, today, clockFormat)}
            onPress={() => saveReminder({ repeatDays: ONCE, targetDate: occurrence.date })}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          label={translate(
            `reminder.daily.${goldenHour.morning === goldenHour.evening ? 'merged' : period}`,
          )}
          onPress={() => saveReminder({ repeatDays: EVERY_DAY, targetDate: null })}
          style={styles.button}
        />
      </Row>
      <ErrorNote message={error && translate(`editErrors.${error}`)} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
