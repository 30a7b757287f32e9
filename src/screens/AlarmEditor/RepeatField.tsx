import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Card,
  ControlText,
  playSelectionHaptic,
  Row,
  SegmentedControl,
  Touchable,
} from '@/components';
import { EVERY_DAY, hasWeekday, listWeekdays, ONCE, toggleWeekday } from '@/domain/alarms';
import { useServices } from '@/hooks';
import { formatRepeatDays, formatWeekday, translate } from '@/locales';
import { createStyleHook, RADII, SPACING } from '@/theme';

import { TargetDateField } from './TargetDateField';
import { useAlarmField } from './useAlarmField';

const SCHEDULES = ['repeating', 'once'] as const;

type Schedule = (typeof SCHEDULES)[number];

function WeekdayPicker({
  repeatDays,
  onChange,
}: {
  repeatDays: number;
  onChange: (repeatDays: number) => void;
}): ReactElement {
  const styles = useStyles();
  const firstWeekday = useServices().systemSettings.getFirstWeekday();

  return (
    <>
      <Row style={styles.weekdays}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = hasWeekday(repeatDays, weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(weekday, 'weekday')}
              style={styles.weekday}
              onPress={() => {
                playSelectionHaptic();
                onChange(toggleWeekday(repeatDays, weekday));
              }}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <ControlText variant="subheadStrong" color={isSelected ? 'onPrimary' : 'textMuted'}>
                  {formatWeekday(weekday, 'narrowWeekday')}
                </ControlText>
              </View>
            </Touchable>
          );
        })}
      </Row>
      <AppText variant="captionMedium" color="textMuted" align="center">
        {formatRepeatDays(repeatDays, firstWeekday)}
      </AppText>
    </>
  );
}

export function RepeatField(): ReactElement {
  const styles = useStyles();
  const { field } = useAlarmField('repeatDays');
  const { field: dateField } = useAlarmField('targetDate');
  // Separate from `repeatDays`, so that clearing the last weekday does not hide the weekdays.
  const [schedule, setSchedule] = useState<Schedule>(field.value === ONCE ? 'once' : 'repeating');

  function changeSchedule(newSchedule: Schedule): void {
    setSchedule(newSchedule);
    dateField.onChange(null);
    field.onChange(newSchedule === 'once' ? ONCE : EVERY_DAY);
  }

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={translate('alarmEditor.repeat')}
        values={SCHEDULES}
        selectedValue={schedule}
        getLabel={(value) => translate(`alarmEditor.schedules.${value}`)}
        onChange={changeSchedule}
      />
      {schedule === 'once' ? (
        <TargetDateField />
      ) : (
        <WeekdayPicker repeatDays={field.value} onChange={field.onChange} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  weekdays: { marginHorizontal: -2, marginTop: SPACING.xs },
  weekday: { flex: 1, paddingHorizontal: 2 },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCircle: { backgroundColor: colors.primary },
}));
