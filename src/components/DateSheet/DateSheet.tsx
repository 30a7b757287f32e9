import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getMonthStart, isSelectableDate, type LocalDate } from '@/domain/time';
import { formatDate, translate } from '@/locales';
import { SPACING } from '@/theme';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Sheet, SheetBody } from '../Sheet';
import { Row } from '../Stack';
import { MonthPicker, YearPicker } from './JumpPickers';
import { MonthGrid } from './MonthGrid';

interface DateSheetProps {
  date: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({ date, today, onSelect, onClose }: DateSheetProps): ReactElement {
  const [monthStart, setMonthStart] = useState(() => getMonthStart(date));
  const [view, setView] = useState<'days' | 'years' | 'months'>('days');
  const monthText = formatDate(monthStart, 'monthYear');

  function selectDate(selectedDate: LocalDate): void {
    onClose();
    onSelect(selectedDate);
  }

  function jumpToMonth(newMonthStart: LocalDate): void {
    setMonthStart(newMonthStart);
    setView(view === 'years' ? 'months' : 'days');
  }

  function renderArrow(monthCount: 1 | -1): ReactElement {
    const adjacentMonthStart = getMonthStart(monthStart, monthCount);
    return (
      <IconButton
        icon={monthCount < 0 ? 'chevron-back' : 'chevron-forward'}
        label={translate(monthCount < 0 ? 'datePicker.previousMonth' : 'datePicker.nextMonth')}
        disabled={view !== 'days' || !isSelectableDate(adjacentMonthStart)}
        onPress={() => setMonthStart(adjacentMonthStart)}
      />
    );
  }

  return (
    <Sheet title={translate(`datePicker.titles.${view}`)} onClose={onClose}>
      <Row gap="sm" style={styles.toolbar}>
        <Chip
          label={monthText}
          aria-label={translate('datePicker.jump', { month: monthText })}
          trailingIcon={view === 'days' ? 'chevron-down' : 'chevron-up'}
          onPress={() => setView(view === 'days' ? 'years' : 'days')}
          style={styles.monthChip}
        />
        {renderArrow(-1)}
        {renderArrow(1)}
      </Row>
      {view === 'years' && <YearPicker monthStart={monthStart} onSelect={jumpToMonth} />}
      {view === 'months' && <MonthPicker monthStart={monthStart} onSelect={jumpToMonth} />}
      {view === 'days' && (
        <SheetBody>
          <MonthGrid monthStart={monthStart} date={date} today={today} onSelect={selectDate} />
          <Button
            variant="secondary"
            label={translate('time.today')}
            onPress={() => selectDate(today)}
          />
        </SheetBody>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  monthChip: { marginRight: 'auto', paddingHorizontal: SPACING.lg },
});
