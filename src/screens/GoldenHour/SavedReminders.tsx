import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Column, DeliveryBanner, IconBadge, IconButton, LinkRow, Row } from '@/components';
import type { Alarm } from '@/domain/alarms';
import { type SelectionProps, useActions, useAppState, useServices } from '@/hooks';
import {
  formatAlarmTitle,
  formatDayAndTime,
  formatOffset,
  formatRepeatDays,
  joinDetails,
  translate,
} from '@/locales';
import { selectDeliveryIssue } from '@/store';

export function SavedReminders({
  selection: { today, clockFormat },
  reminders,
}: SelectionProps & { reminders: Alarm[] }): ReactElement {
  const navigation = useNavigation();
  const { deleteAlarm } = useActions();
  const firstWeekday = useServices().systemSettings.getFirstWeekday();
  const deliveryIssue = useAppState(selectDeliveryIssue);

  return (
    <Column gap="xs">
      <AppText role="heading" variant="headline">
        {translate(deliveryIssue ? 'reminder.saved' : 'reminder.set')}
      </AppText>
      {reminders.map((alarm) => (
        <Row key={alarm.id} gap="sm">
          <Column isFlexible>
            <LinkRow
              leading={<IconBadge icon="notifications" phase="golden" />}
              title={
                alarm.nextFireAt
                  ? formatDayAndTime(alarm.nextFireAt, today, clockFormat)
                  : formatAlarmTitle(alarm)
              }
              subtitle={joinDetails(
                alarm.offsetMin === 0
                  ? translate('reminder.atStart')
                  : formatOffset(alarm.offsetMin),
                formatRepeatDays(alarm.repeatDays, firstWeekday),
              )}
              trailing={null}
              onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
            />
          </Column>
          <IconButton
            icon="trash-outline"
            label={translate('reminder.remove')}
            onPress={() => deleteAlarm(alarm.id)}
          />
        </Row>
      ))}
      <DeliveryBanner />
    </Column>
  );
}
