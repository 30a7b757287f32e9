import { type ReactElement, useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DateSheet, IconBadge, LinkRow } from '@/components';
import { formatDay, translate } from '@/locales';

import { type AlarmFormValues, toAlarmDraft } from './alarmForm';
import { useAlarmField, useFormLocation } from './useAlarmField';

export function TargetDateField(): ReactElement {
  const { field, fieldState } = useAlarmField('targetDate');
  const { today } = useFormLocation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Whether the fire time on this date has passed also depends on these fields.
  const { trigger } = useFormContext<AlarmFormValues>();
  const { eventType, offsetMin, placeId } = useWatch({ compute: toAlarmDraft });
  useEffect(() => {
    void trigger('targetDate');
  }, [trigger, eventType, offsetMin, placeId]);

  return (
    <>
      <LinkRow
        leading={<IconBadge icon="calendar" />}
        title={translate('alarmEditor.date')}
        value={field.value ? formatDay(field.value, today) : translate('alarmEditor.nextTime')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          date={field.value ?? today}
          today={today}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
