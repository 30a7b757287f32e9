import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppSlider, Card, Column, ElevationChart, SegmentedControl } from '@/components';
import { modulo } from '@/domain/math';
import type { DaySolar } from '@/domain/solar';
import {
  addMinutes,
  floorToMinute,
  getDurationMin,
  getInstantAtFraction,
  getIntervalFraction,
  MINUTES_PER_DAY,
  roundToMinute,
} from '@/domain/time';
import { type SelectionProps, useActions, useNow } from '@/hooks';
import { formatTime, translate } from '@/locales';
import { SPACING } from '@/theme';

import { PositionReadout } from './PositionReadout';

const SHORTCUTS = ['now', 'sunrise', 'solarNoon', 'sunset'] as const;

type Shortcut = (typeof SHORTCUTS)[number];

/** A shortcut, or the slider's minutes since the start of the solar day. */
type Moment = Shortcut | number;

/** Falls back to noon when the selected date lacks the chosen moment. */
function resolveMoment(moment: Moment, day: DaySolar, isToday: boolean): Moment {
  if (typeof moment === 'number') return moment;
  const isAvailable = moment === 'now' ? isToday : day.events[moment] !== null;
  return isAvailable ? moment : 'solarNoon';
}

function getMomentInstant(moment: Moment, day: DaySolar, now: Date): Date {
  if (typeof moment === 'number') return addMinutes(roundToMinute(day.start), moment);
  return moment === 'now' ? floorToMinute(now) : (day.events[moment] ?? day.events.solarNoon);
}

export function SunPositionCard({ selection }: SelectionProps): ReactElement {
  const { day, isToday, clockFormat } = selection;
  const { setSelectedDate } = useActions();
  const [chosenMoment, setChosenMoment] = useState<Moment>('now');
  const moment = resolveMoment(chosenMoment, day, isToday);
  const instant = getMomentInstant(moment, day, useNow());
  // Around midnight, now can lie in the adjacent solar day; the chart then wraps around.
  const chartInstant =
    moment === 'now'
      ? getInstantAtFraction(day, modulo(getIntervalFraction(day, instant), 1))
      : instant;

  function chooseShortcut(shortcut: Moment): void {
    if (shortcut === 'now') setSelectedDate(null);
    setChosenMoment(shortcut);
  }

  return (
    <Card style={styles.card}>
      <PositionReadout selection={selection} instant={instant} />
      <Column>
        <ElevationChart selection={selection} instant={chartInstant} />
        <AppSlider
          label={translate('almanac.moment')}
          valueText={formatTime(instant, clockFormat)}
          value={getDurationMin({ start: day.start, end: chartInstant })}
          min={0}
          max={MINUTES_PER_DAY}
          step={1}
          onChange={setChosenMoment}
        />
      </Column>
      <SegmentedControl
        label={translate('almanac.shortcut')}
        values={SHORTCUTS.filter((shortcut) => shortcut === 'now' || day.events[shortcut])}
        selectedValue={typeof moment === 'number' ? null : moment}
        getLabel={(shortcut) => translate(`almanac.shortcuts.${shortcut}`)}
        onChange={chooseShortcut}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
