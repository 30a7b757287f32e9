import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { listWeekdays } from '@/domain/alarms';
import type { LocalDate } from '@/domain/time';
import { useServices } from '@/hooks';
import { formatDate, formatWeekday } from '@/locales';
import { TOUCH_SIZE } from '@/theme';

import { ControlText } from '../AppText';
import { Row } from '../Stack';
import { PickerCell } from './PickerCell';

const WEEKDAY_ROW_HEIGHT = 32;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps {
  monthStart: LocalDate;
  date: LocalDate;
  /** The place's today, which can differ from the device's. */
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ monthStart, date, today, onSelect }: MonthGridProps): ReactElement {
  const firstWeekday = useServices().systemSettings.getFirstWeekday();

  function renderDay({ date: cell }: { date?: DateData }): ReactElement | null {
    if (!cell) return null;
    return (
      <PickerCell
        label={String(cell.day)}
        aria-label={formatDate(cell.dateString, 'full')}
        isSelected={cell.dateString === date}
        isToday={cell.dateString === today}
        onPress={() => onSelect(cell.dateString)}
        style={styles.day}
      />
    );
  }

  function renderWeekdays(): ReactElement {
    return (
      <Row aria-hidden style={styles.weekdays}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <ControlText
            key={weekday}
            variant="captionMedium"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'shortWeekday')}
          </ControlText>
        ))}
      </Row>
    );
  }

  return (
    <Calendar
      initialDate={monthStart}
      firstDay={firstWeekday}
      hideExtraDays
      customHeader={renderWeekdays}
      dayComponent={renderDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  // A height of six rows prevents a layout shift between months.
  calendar: { minHeight: WEEKDAY_ROW_HEIGHT + 6 * TOUCH_SIZE, paddingLeft: 0, paddingRight: 0 },
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
  weekday: { flex: 1 },
  day: { alignSelf: 'stretch' },
});
