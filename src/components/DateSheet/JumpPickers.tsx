import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { clamp, createRange } from '@/domain/math';
import {
  createMonthStart,
  getMonthStart,
  getYear,
  type LocalDate,
  MAX_YEAR,
  MIN_YEAR,
} from '@/domain/time';
import { formatDate } from '@/locales';
import { SPACING } from '@/theme';

import { Row } from '../Stack';
import { PickerCell } from './PickerCell';

const YEARS = createRange(MAX_YEAR - MIN_YEAR + 1).map((index) => MIN_YEAR + index);
const COLUMN_COUNT = 5;
const ROW_COUNT = Math.ceil(YEARS.length / COLUMN_COUNT);
const VISIBLE_ROW_COUNT = 7;
const ROW_HEIGHT = 48;

interface JumpPickerProps {
  monthStart: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
}

export function YearPicker({ monthStart, onSelect }: JumpPickerProps): ReactElement {
  const selectedYear = getYear(monthStart);
  const selectedRowIndex = Math.floor((selectedYear - MIN_YEAR) / COLUMN_COUNT);
  const firstRowIndex = selectedRowIndex - Math.floor(VISIBLE_ROW_COUNT / 2);

  return (
    <FlatList
      data={YEARS}
      numColumns={COLUMN_COUNT}
      keyExtractor={String}
      initialScrollIndex={clamp(firstRowIndex, 0, ROW_COUNT - VISIBLE_ROW_COUNT - 1)}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      style={styles.years}
      renderItem={({ item: year }) => (
        <PickerCell
          label={String(year)}
          isSelected={year === selectedYear}
          onPress={() => onSelect(getMonthStart(monthStart, 12 * (year - selectedYear)))}
          style={styles.year}
        />
      )}
    />
  );
}

export function MonthPicker({ monthStart, onSelect }: JumpPickerProps): ReactElement {
  const monthStarts = createRange(12).map((monthIndex) =>
    createMonthStart(getYear(monthStart), monthIndex),
  );

  return (
    <Row style={styles.months}>
      {monthStarts.map((date) => (
        <PickerCell
          key={date}
          label={formatDate(date, 'shortMonth')}
          aria-label={formatDate(date, 'monthYear')}
          isSelected={date === monthStart}
          onPress={() => onSelect(date)}
          style={styles.month}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that the list scrolls.
  years: { height: (VISIBLE_ROW_COUNT + 0.5) * ROW_HEIGHT, paddingHorizontal: SPACING.lg },
  year: { width: `${100 / COLUMN_COUNT}%`, height: ROW_HEIGHT },
  months: { flexWrap: 'wrap', padding: SPACING.lg, rowGap: SPACING.xl },
  month: { width: '33.3%', height: 64 },
});
