import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components';
import { filterAlarmsOfPlace, filterGoldenReminders, isDateSelected, ONCE } from '@/domain/alarms';
import { useAppState } from '@/hooks';

import type { GoldenPeriodProps } from './goldenProps';
import { ReminderForm } from './ReminderForm';
import { findReminderOccurrence } from './reminderOccurrence';
import { SavedReminders } from './SavedReminders';

export function ReminderCard(props: GoldenPeriodProps): ReactElement {
  const {
    selection: { place, day },
    goldenHour,
    period,
  } = props;

  // A one-time reminder belongs here if this screen would offer its date.
  const reminders = useAppState(
    useShallow(({ alarms, now }) =>
      filterGoldenReminders(filterAlarmsOfPlace(alarms, place), goldenHour, period).filter(
        (alarm) =>
          isDateSelected(alarm, day.date) ||
          (alarm.repeatDays === ONCE &&
            alarm.nextOccurrenceDate ===
              findReminderOccurrence(alarm, day.date, { location: place, now })?.date),
      ),
    ),
  );

  return (
    <Card isAccented testID="reminder-card">
      {reminders.length > 0 ? (
        <SavedReminders selection={props.selection} reminders={reminders} />
      ) : (
        <ReminderForm {...props} />
      )}
    </Card>
  );
}
